import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens.js';
import { AccentFill } from './AccentFill.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const TONES = { primary: 'onAccent', secondary: 'text', danger: 'danger', link: 'accent' };

/** `kind` is primary (one a screen), secondary, danger or link. */
export function Button({ label, kind = 'secondary', icon, busy, disabled, fill, style, ...props }) {
  const tone = TONES[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], fill && styles.fill, style]}
      {...props}
    >
      {kind === 'primary' && <AccentFill borderRadius={radius.button} />}
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text
        variant={kind === 'link' ? 'label' : 'button'}
        tone={tone}
        centered={!icon}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, tone, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const solid = {
  minHeight: size.button,
  borderRadius: radius.button,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
};
const graphite = {
  ...solid,
  backgroundColor: colors.graphite,
  borderColor: colors.hairline,
  borderWidth: size.hairline,
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  primary: solid,
  secondary: graphite,
  danger: graphite,
  link: { paddingHorizontal: space.xs },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
