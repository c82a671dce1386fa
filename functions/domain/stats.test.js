import fc from 'fast-check';
import { isWin, resultsIn, toLine } from './history.js';
import { pairsIn, recordWith } from './pairs.js';
import { NEW_RECORD, addResult, marginOf } from './stats.js';

const anyResult = fc
  .record({
    gameId: fc.uuid(),
    playedAt: fc.nat(),
    gain: fc.integer({ min: -32, max: 32 }),
    pointsFor: fc.nat(21),
    pointsAgainst: fc.nat(21),
    opponentRating: fc.integer({ min: 990, max: 1010 }),
  })
  .filter((result) => marginOf(result) !== 0);
const anyCareer = fc.array(anyResult, { minLength: 1, maxLength: 40, size: 'max' });

const sum = (results, field) => results.reduce((total, result) => total + result[field], 0);

/** The same stats, worked out from the whole list at once. */
function statsOf(results) {
  const letters = results.map((result) => (isWin(result) ? 'W' : 'L')).join('');
  const runTo = (_, index) => letters.slice(0, index + 1).match(/(W+|L+)$/)[0].length;
  const best = (valueOf, letter = /./) => {
    const entries = results.map(({ gameId, playedAt }, index) => ({
      gameId,
      playedAt,
      value: valueOf(results[index], index),
    }));
    return (
      entries
        .filter((_, index) => letter.test(letters[index]))
        .sort((a, b) => b.value - a.value)[0] ?? null
    );
  };
  return {
    pointsFor: sum(results, 'pointsFor'),
    pointsAgainst: sum(results, 'pointsAgainst'),
    lastTen: results.slice(-10).map(isWin),
    streak: { won: letters.endsWith('W'), length: runTo(null, letters.length) },
    longestWinStreak: best(runTo, /W/),
    longestLossStreak: best(runTo, /L/),
    peak: best((_, index) => 1000 + sum(results.slice(0, index + 1), 'gain')),
    bestWin: best(({ opponentRating }) => opponentRating, /W/),
    biggestWin: best(marginOf, /W/),
  };
}

test('a record kept game by game equals one worked out from the whole career', () => {
  fc.assert(
    fc.property(anyCareer, (results) => {
      const wins = results.filter(isWin).length;
      expect(results.reduce(addResult, NEW_RECORD)).toEqual({
        rating: 1000 + sum(results, 'gain'),
        wins,
        losses: results.length - wins,
        stats: statsOf(results),
      });
    }),
  );
});

test('results come back from a page whole and in sequence, however it was written', () => {
  fc.assert(
    fc.property(anyCareer, (results) => {
      const lines = results.map((result, index) => [95 + index, toLine(result)]).reverse();
      expect(resultsIn({ lines: Object.fromEntries(lines) })).toEqual(results);
    }),
  );
});

test('each pair in a game counts it once, from either side', () => {
  const lineup = [...'cadb'].map((playerId, index) => ({ playerId, won: index < 2 }));
  const seenBy = (playerId) =>
    pairsIn(lineup)
      .filter(({ playerIds }) => playerIds.includes(playerId))
      .map(({ playerIds, ending }) =>
        recordWith({ playerIds, '2v2': { [ending]: 1 } }, ['1v1', '2v2'], playerId),
      )
      .map(
        ({ against, beside }) =>
          `${against.wins}-${against.losses} ${beside.wins}-${beside.losses}`,
      );
  expect(seenBy('c')).toEqual(['1-0 0-0', '0-0 1-0', '1-0 0-0']);
  expect(seenBy('b')).toEqual(['0-1 0-0', '0-1 0-0', '0-0 0-1']);
});
