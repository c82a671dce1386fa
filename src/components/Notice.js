import { StyleSheet } from 'react-native';
import { describeError, reasonOf } from '../lib/errors.js';
import { colors, radius, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { SettingsButton } from './SettingsButton.js';
import { Inline, Stack } from './Stack.js';
import { Text } from './Text.js';

const ICONS = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

const FIXED_IN_SETTINGS = ['camera-denied', 'library-denied', 'location-denied'];

/** A message in place. `children` are the ways forward. */
export function Notice({ message, tone = 'accent', children }) {
  return (
    <Stack gap="xs" style={styles.notice}>
      <Inline>
        <Icon name={ICONS[tone]} tone={tone} />
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          variant="caption"
          style={styles.message}
        >
          {message}
        </Text>
      </Inline>
      {children}
    </Stack>
  );
}

export const ErrorNotice = ({ error, children }) =>
  error ? (
    <Notice tone="danger" message={describeError(error)}>
      {FIXED_IN_SETTINGS.includes(reasonOf(error)) && <SettingsButton />}
      {children}
    </Notice>
  ) : null;

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.glass },
  message: { flex: 1 },
});
