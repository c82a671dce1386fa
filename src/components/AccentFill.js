import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { glow, gradients } from '../theme/tokens.js';

/** The cyan-to-blue gradient, behind its parent's content. */
export function AccentFill({ borderRadius }) {
  return <LinearGradient {...gradients.accent} style={[styles.behind, glow, { borderRadius }]} />;
}

const styles = StyleSheet.create({ behind: { position: 'absolute', inset: 0, zIndex: -1 } });
