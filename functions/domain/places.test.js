import { MAX_LENGTH } from './limits.js';
import { COUNTRIES } from './countries.js';
import { findPlace, placeKey } from './places.js';

test.each([
  ['St. Louis', 'st louis'],
  ['Łódź', 'LODZ'],
  ['Winston-Salem 🏀', ' winston  salem'],
])('%s and %s are one city', (one, other) => {
  expect(placeKey(one)).toBe(placeKey(other));
});

test('every listed state can be saved by its code', () => {
  const unsavable = COUNTRIES.flatMap(({ states }) =>
    states.filter(
      (state) =>
        !state.code ||
        findPlace(states, state.code) !== state ||
        state.code.length > MAX_LENGTH.label,
    ),
  );
  expect(unsavable).toEqual([]);
});
