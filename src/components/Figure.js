import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens.js';
import { Inline, Stack } from './Stack.js';
import { Caption, Text } from './Text.js';

const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' };

/** A number over its name. `children` are further lines. */
export function Figure({ value, label, tone, large, align = 'start', style, children }) {
  return (
    <Stack
      role="group"
      aria-label={label}
      gap="none"
      style={[styles.figure, { alignItems: ALIGNMENTS[align] }, style]}
    >
      <Text variant={large ? 'figure' : 'number'} tone={tone}>
        {value}
      </Text>
      <Caption>{label}</Caption>
      {children}
    </Stack>
  );
}

/** Centred figures spread along a line, or along several where the text is large. */
export const FigureRow = (props) => <Inline wrap style={styles.row} {...props} />;

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  row: { justifyContent: 'space-around', columnGap: space.md },
});
