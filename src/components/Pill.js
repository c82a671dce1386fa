import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens.js';
import { AccentFill } from './AccentFill.js';
import { Icon } from './Icon.js';
import { Inline } from './Stack.js';
import { Text } from './Text.js';

/** A status in a word. With `action`, it names what a tap on its card does. */
export function Pill({ label, tone = 'text', icon, action }) {
  const ink = action ? 'onAccent' : tone;
  return (
    <Inline gap="xs" style={[styles.pill, !action && styles.status]}>
      {action && <AccentFill borderRadius={radius.round} />}
      <Text variant="label" tone={ink}>
        {label}
      </Text>
      {icon && <Icon name={icon} tone={ink} size={size.iconSmall} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: size.pill, paddingHorizontal: space.md, borderRadius: radius.round },
  status: { backgroundColor: colors.graphite },
});
