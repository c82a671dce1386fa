import { DarkTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { colors, fonts, radius } from './tokens.js';

// Not built on Paper's own dark theme: importing that brings the whole library into the bundle.
export const paperTheme = {
  dark: true,
  roundness: radius.field,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.graphite,
    surface: colors.raised,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.hairline,
    onSurfaceDisabled: colors.muted,
    inverseSurface: colors.graphite,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.hairline,
    error: colors.danger,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.groundBottom,
    card: colors.groundTop,
    text: colors.text,
    border: colors.hairline,
    notification: colors.alert,
  },
};
