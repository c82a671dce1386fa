import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { glow, gradients } from '../theme/tokens.js';

/** The cyan-to-blue gradient. It fills its parent, so it comes before the parent's content. */
export function AccentFill({ borderRadius }) {
  return (
    <LinearGradient
      {...gradients.accent}
      style={[StyleSheet.absoluteFill, glow, { borderRadius }]}
    />
  );
}
