import fc from 'fast-check';
import { UNCHECKED_GRACE, isStillPro } from './pro.js';
import { DAY } from './time.js';

const YEARLY = { isPro: true, expiresAt: 365 * DAY };

test('an unchecked status holds for seven days and no longer', () => {
  expect(isStillPro(YEARLY, 0, 7 * DAY)).toBe(true);
  expect(isStillPro(YEARLY, 0, 7 * DAY + 1)).toBe(false);
});

test('Pro lapses at its expiry, however lately it was checked', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: UNCHECKED_GRACE }), (sinceCheck) => {
      const checkedAt = YEARLY.expiresAt - sinceCheck;
      expect(isStillPro(YEARLY, checkedAt, YEARLY.expiresAt - 1)).toBe(true);
      expect(isStillPro(YEARLY, checkedAt, YEARLY.expiresAt)).toBe(false);
    }),
  );
});
