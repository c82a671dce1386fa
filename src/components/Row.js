import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Stack.js';
import { Caption, Text } from './Text.js';
import { useIsCramped } from './TextRoom.js';
import { Touchable } from './Touchable.js';

/**
 * One line of a list or a menu. `right` stays beside the words, so it is narrow, like an icon.
 * `aside` moves under them when cramped. A row with `onPress` is one button, so it holds no others.
 */
export function Row({ icon, left, title, detail, aside, right, tone, onPress, style, ...props }) {
  const isCramped = useIsCramped();
  const Line = onPress ? Touchable : View;
  return (
    <Line onPress={onPress} style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : left}
      <Stack gap="none" fill>
        <Text variant="heading" tone={tone}>
          {title}
        </Text>
        {Boolean(detail) && <Caption>{detail}</Caption>}
        {isCramped && aside && <Inline>{aside}</Inline>}
      </Stack>
      {!isCramped && aside}
      {right}
    </Line>
  );
}

/** A row that leads to another screen. */
export const LinkRow = (props) => (
  <Row right={<Icon name="chevron-forward" tone="muted" size={size.iconSmall} />} {...props} />
);

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
