import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens.js';

/** Children in a column, `gap` apart. `fill` takes the room that siblings leave. */
export function Stack({ gap = 'md', fill, centered, style, ...props }) {
  const layout = [{ gap: space[gap] }, fill && styles.fill, centered && styles.centered];
  return <View style={[layout, style]} {...props} />;
}

/** Children side by side. */
export function Inline({ gap = 'sm', wrap, spread, style, ...props }) {
  const layout = [styles.inline, wrap && styles.wrap, spread && styles.spread];
  return <Stack gap={gap} centered style={[layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center' },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
