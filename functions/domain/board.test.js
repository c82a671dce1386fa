import fc from 'fast-check';
import { GAMES_TO_RANK, standingFields, withRanks } from './board.js';

test('a player is ranked from their fifth game, won or lost', () => {
  const isRanked = (losses) => standingFields({ rating: 1000, wins: 1, losses }).ranked;
  expect([GAMES_TO_RANK - 2, GAMES_TO_RANK - 1].map(isRanked)).toEqual([false, true]);
});

test('the sort key orders by rating, then by wins', () => {
  const standing = fc.record({
    rating: fc.oneof(fc.integer({ min: -500, max: 4000 }), fc.constant(1000)),
    wins: fc.nat(1_000_000),
    losses: fc.nat(),
  });
  fc.assert(
    fc.property(standing, standing, (a, b) => {
      const difference = standingFields(a).sortKey - standingFields(b).sortKey;
      expect(Math.sign(difference)).toBe(Math.sign(a.rating - b.rating || a.wins - b.wins));
    }),
  );
});

test('level players share a rank, and the next rank is skipped', () => {
  const rows = [9, 7, 7, 4].map((sortKey) => ({ sortKey }));
  expect(withRanks(rows).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test('a row has the same rank wherever its page starts', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6), { minLength: 1, maxLength: 40 }), fc.nat(), (keys, offset) => {
      const page = keys.sort((a, b) => b - a).slice(offset % keys.length);
      const ahead = (key) => keys.filter((other) => other > key).length;
      const ranked = withRanks(
        page.map((sortKey) => ({ sortKey })),
        { ahead: ahead(page[0]), level: keys.filter((key) => key === page[0]).length },
      );
      expect(ranked.map(({ rank }) => rank)).toEqual(page.map((key) => 1 + ahead(key)));
    }),
  );
});
