import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens.js';
import { Inline, Stack } from './Stack.js';
import { Caption, Text } from './Text.js';
import { useIsCramped } from './TextRoom.js';

/** A number over its name. `children` are further lines. */
export function Figure({ value, label, tone, large, style, children }) {
  return (
    <View role="group" aria-label={label} style={[styles.figure, style]}>
      <Text variant={large ? 'figure' : 'number'} tone={tone}>
        {value}
      </Text>
      <Caption>{label}</Caption>
      {children}
    </View>
  );
}

/** A Figure for a Row's `aside`. Once that is under the words, it takes one line. */
export const AsideFigure = (props) => (
  <Figure style={useIsCramped() ? styles.oneLine : styles.atEnd} {...props} />
);

/** Each of `figures` is a Figure's props. They spread along a line, or down a table when cramped. */
export function FigureRow({ figures, centered }) {
  const each = (style) =>
    figures.map((figure) => <Figure key={figure.label} style={style} {...figure} />);

  if (useIsCramped()) return <Stack gap="none">{each([styles.oneLine, styles.nameFirst])}</Stack>;
  return (
    <Inline wrap spread style={centered && styles.around}>
      {each(centered && styles.centered)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  atEnd: { alignItems: 'flex-end' },
  centered: { alignItems: 'center' },
  around: { justifyContent: 'space-around' },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  nameFirst: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
});
