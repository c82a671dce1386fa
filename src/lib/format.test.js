import { formatDay } from './format.js';
import './i18n.js';

const NOW = new Date(2026, 11, 30, 12);

test.each([
  [new Date(2026, 11, 31), 'Tomorrow'],
  [new Date(2026, 0, 5), 'Mon, Jan 5'],
  [new Date(2027, 0, 4), 'Mon, Jan 4'],
  [new Date(2027, 8, 6), 'Sep 6, 2027'],
  [new Date(2025, 11, 29), 'Dec 29, 2025'],
])('late in December 2026, %s is %s', (day, words) => {
  expect(formatDay(day, NOW)).toBe(words);
});
