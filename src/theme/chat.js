import { colors } from './tokens.js';

/** `mine` is darker than the theme's blue, so that white text on it stays easy to read. */
export const bubbleColors = { mine: '#3651E0', theirs: colors.graphite, unsent: '#2A3566' };

/** Each ground is dark enough for muted text, even where a line crosses it. */
export const wallpaperColors = {
  hardwood: { top: '#33200F', bottom: '#180E06', line: 'rgba(0, 0, 0, 0.45)' },
  blacktop: { top: '#16191D', bottom: '#0A0C0E', line: 'rgba(255, 255, 255, 0.1)' },
  net: { top: '#04222B', bottom: '#03111A', line: 'rgba(0, 224, 255, 0.1)' },
  sunset: { top: '#1B1040', bottom: '#3A1410', line: 'rgba(255, 150, 70, 0.12)' },
};
