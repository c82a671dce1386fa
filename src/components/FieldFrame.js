import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useTranslation } from 'react-i18next';

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, error, hint, fill, children }) {
  return (
    <Stack gap="xs" fill={fill}>
      {Boolean(label) && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({ label, value, icon, ...props }) {
  const { t } = useTranslation();
  const shown = value || t('choose');
  return (
    <Touchable label={t('fieldValue', { label, value: shown })} style={fieldStyles.box} {...props}>
      <Text variant="input" tone={value ? 'text' : 'muted'} style={fieldStyles.value}>
        {shown}
      </Text>
      <Icon name={icon} tone="muted" size={size.iconSmall} />
    </Touchable>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderStyle: 'solid',
    borderColor: colors.hairline,
    backgroundColor: colors.graphite,
  },
  value: { flex: 1 },
});
