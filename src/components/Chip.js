import { StyleSheet } from 'react-native';
import { colors, size, space } from '../theme/tokens.js';
import { AccentFill } from './AccentFill.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// Round at one line, without cutting into the words at two.
const CORNER = size.target / 2;

/** A small round button. Given `checked`, it is a checkbox. `label` is read in place of `text`. */
export function Chip({ text, icon, checked, style, ...props }) {
  const tone = checked ? 'onAccent' : 'text';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      style={[styles.chip, !checked && styles.plain, style]}
      {...props}
    >
      {checked && <AccentFill borderRadius={CORNER} />}
      <Text variant="label" tone={tone} style={styles.text}>
        {text}
      </Text>
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: CORNER,
  },
  plain: { backgroundColor: colors.graphite },
  text: { flexShrink: 1 },
});
