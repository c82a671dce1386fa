import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../theme/tokens.js';

/** Marks what waits for you. Words beside it must say the same. */
export const Dot = ({ style }) => <View style={[styles.dot, style]} />;

const styles = StyleSheet.create({
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.alert,
  },
});
