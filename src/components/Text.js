import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, maxTextScale, typography } from '../theme/tokens.js';

/** `variant` names a style of the theme's typography, and `tone` one of its colours. */
export function Text({ variant = 'body', tone = 'text', centered, style, ...props }) {
  const look = { color: colors[tone], textAlign: centered ? 'center' : undefined };
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScale[variant]}
      style={[styles.contained, typography[variant], look, style]}
      {...props}
    />
  );
}

/** A muted line of small print. */
export const Caption = (props) => <Text variant="caption" tone="muted" {...props} />;

// Without this, a browser lets one long word run out of its parent. A phone breaks the word.
const styles = StyleSheet.create({ contained: { maxWidth: '100%' } });
