import fc from 'fast-check';
import { fitWithin } from './fitWithin.js';

test('what is kept never passes the limit, in any script', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 200 }),
      fc.array(fc.string({ unit: 'grapheme' })),
      (maxBytes, values) => {
        const stored = new TextEncoder().encode(JSON.stringify(fitWithin(maxBytes, values)));
        expect(stored.length).toBeLessThanOrEqual(maxBytes);
      },
    ),
  ));

test('earlier values come first, and one that is too large does not crowd out the rest', () => {
  expect(fitWithin(10, ['a', '🏀🏀', 'b', 'c'])).toEqual(['a', 'b']);
});
