import { Text as NativeText } from 'react-native';
import { colors, typography } from '../theme/tokens.js';

/** `variant` names a style of the theme's typography, and `tone` one of its colours. */
export function Text({ variant = 'body', tone = 'text', centered, style, ...props }) {
  const look = { color: colors[tone], textAlign: centered ? 'center' : undefined };
  return <NativeText style={[typography[variant], look, style]} {...props} />;
}
