export const colors = {
  groundTop: '#0E1528',
  groundBottom: '#050910',
  raised: '#141B2D',
  graphite: '#2B2E36',
  glass: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(2, 4, 9, 0.72)',
  hairline: 'rgba(255, 255, 255, 0.12)',
  accent: '#00E0FF',
  accentHairline: 'rgba(0, 224, 255, 0.18)',
  accentWash: 'rgba(0, 224, 255, 0.1)',
  blue: '#4A67FF',
  text: '#FFFFFF',
  muted: '#9AA3B2',
  onAccent: '#02040A',
  success: '#22C55E',
  warning: '#F59E0B',
  alert: '#EF4444',
  // `alert` is too dark to read as text on a card.
  danger: '#F87171',
  none: 'transparent',
};

export const gradients = {
  ground: { colors: [colors.groundTop, colors.groundBottom] },
  accent: { colors: [colors.accent, colors.blue], start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
};

export const glow = { boxShadow: '0 0 16px rgba(0, 224, 255, 0.3)' };

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radius = { sm: 8, field: 12, button: 16, card: 18, sheet: 22, round: 999 };

export const size = {
  hairline: 1,
  line: 2,
  dot: 10,
  iconSmall: 16,
  icon: 22,
  iconLarge: 40,
  pill: 28,
  day: 36,
  target: 44,
  button: 52,
  row: 60,
  avatarSmall: 28,
  avatar: 44,
  avatarLarge: 88,
  chart: 180,
  media: 260,
  column: 480,
};

/** The least width, at the normal text size, at which each layout stays side by side. */
export const room = { row: 300, columns: 340 };

export const opacity = { pressed: 0.7, disabled: 0.45, glow: 0.12 };

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  wordmark: 'Cinzel_700Bold',
  numbers: 'Rajdhani_700Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const capitals = (letterSpacing) => ({ letterSpacing, textTransform: 'uppercase' });

export const typography = {
  wordmark: face(fonts.wordmark, 34, 42),
  tagline: { ...face(fonts.regular, 12, 18), ...capitals(3) },
  display: { ...face(fonts.bold, 22, 28), ...capitals(-0.3) },
  title: face(fonts.bold, 20, 26),
  heading: face(fonts.semiBold, 16, 22),
  body: face(fonts.regular, 15, 21),
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: face(fonts.semiBold, 13, 18),
  caption: face(fonts.regular, 13, 18),
  tab: face(fonts.semiBold, 11, 14),
  section: { ...face(fonts.semiBold, 12, 16), ...capitals(1.8) },
  button: { ...face(fonts.bold, 14, 18), ...capitals(1) },
  number: face(fonts.numbers, 22, 26),
  figure: face(fonts.numbers, 30, 34),
  score: face(fonts.numbers, 52, 58),
};

/** Text follows the phone's size setting. Styles that start large stop early, as the system's do. */
export const maxTextScale = {
  wordmark: 1,
  score: 1.2,
  display: 1.2,
  title: 1.3,
  figure: 1.3,
  number: 1.3,
};
