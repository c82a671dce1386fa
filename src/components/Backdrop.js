import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, gradients, opacity } from '../theme/tokens.js';

/** The navy ground with its faint glow. */
export function Backdrop({ style, children }) {
  const glowId = useId();
  return (
    <LinearGradient {...gradients.ground} style={[styles.ground, style]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId} cx="30%" cy="4%" r="55%">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={opacity.glow} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
