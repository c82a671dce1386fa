import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme, configureFonts } from 'react-native-paper';
import { colors, fonts, radius } from './tokens.js';

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: radius.field,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.graphite,
    surface: colors.raised,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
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
