import fc from 'fast-check';
import { parseDollars, splitCents } from './money.js';

test.each([
  ['$25', 2500],
  ['25.00', 2500],
  [' 1,000 ', 100_000],
  ['$ 1 000.00', 100_000],
  ['25.5', 2550],
  ['25.', 2500],
  ['19.99', 1999],
  ['1.15', 115],
  ['25 usd', 2500],
  ['＄２５．５０', 2550],
  ['\u200e25\u00a0$', 2500],
])('%j is %d cents', (typed, cents) => {
  expect(parseDollars(typed)).toBe(cents);
});

test.each([
  '25,50',
  '1.000',
  '1,00',
  '0,100',
  '1.000,00',
  '2 5',
  '25.999',
  '€25',
  '-5',
  '1e3',
  '10-20',
  '$',
  '',
])('%j is not read as an amount', (typed) => {
  expect(parseDollars(typed)).toBeNull();
});

test('an amount as the app shows it reads back the same', () => {
  const shown = new Intl.NumberFormat('en', { style: 'currency', currency: 'USD' });
  fc.assert(
    fc.property(fc.nat(10_000_000), (cents) => {
      expect(parseDollars(shown.format(cents / 100))).toBe(cents);
    }),
  );
});

test('10000 cents among three winners are 3334, 3333 and 3333', () => {
  expect(splitCents(10_000, 3)).toEqual([3334, 3333, 3333]);
});

test('shares add up, and differ by a cent at most', () => {
  fc.assert(
    fc.property(fc.nat(3_200_000), fc.integer({ min: 1, max: 5 }), (cents, count) => {
      const shares = splitCents(cents, count);
      expect(shares.reduce((sum, share) => sum + share)).toBe(cents);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }),
  );
});
