import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens.js';
import { Dot } from './Dot.js';
import { Inline, Stack } from './Stack.js';
import { Caption, Text } from './Text.js';
import { useIsCramped } from './TextRoom.js';
import { Touchable } from './Touchable.js';

/**
 * A glass panel. With a `title` it shows a muted `overline` above, a `detail` below, and `aside`
 * and `right` as a Row does. A card with `onPress` is one button, so it holds no others.
 */
export function Card({
  overline,
  title,
  detail,
  aside,
  right,
  waiting,
  onPress,
  style,
  children,
  ...props
}) {
  const isCramped = useIsCramped();
  const Panel = onPress ? Touchable : View;
  return (
    <Panel onPress={onPress} style={[styles.card, style]} {...props}>
      {Boolean(title) && (
        <Inline wrap>
          <Stack gap="xs" style={styles.words}>
            {Boolean(overline) && <Caption>{overline}</Caption>}
            <Text variant="heading">{title}</Text>
            {Boolean(detail) && <Caption>{detail}</Caption>}
          </Stack>
          {!isCramped && aside}
          {right}
        </Inline>
      )}
      {isCramped && aside && <Inline>{aside}</Inline>}
      {children}
      {waiting && <Dot style={styles.dot} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.accentHairline,
    backgroundColor: colors.glass,
  },
  // A wide `aside` drops below rather than squeezing the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  dot: { position: 'absolute', top: space.sm, right: space.sm },
});
