import { START_RATING, gamesPlayed, kFactor, ratingAfter } from './elo.js';
import { playersOf, pointsOf } from './games.js';
import { isWin, pageOf, resultOf, toLine } from './history.js';
import { pairId, pairsIn } from './pairs.js';
import { NEW_RECORD, addResult } from './stats.js';

// What one player's documents should hold, given their Verified games and standing changes.

/** A change as its game and the formula would have it. `lineup` is all of that game's changes. */
export function expectedChange(change, game, lineup) {
  const points = pointsOf(game, change.playerId);
  const won = isWin(points);
  const averageOf = (isWinner) => {
    const team = lineup.filter((other) => isWin(pointsOf(game, other.playerId)) === isWinner);
    return team.reduce((sum, { before }) => sum + before, 0) / team.length;
  };
  // A deleted player's change is gone, and their rating with it.
  const isWhole = lineup.length === playersOf(game).length;
  return {
    ...points,
    won,
    mode: game.mode,
    k: kFactor(change.gamesBefore),
    after: ratingAfter(change),
    ...(isWhole && { teamAverage: averageOf(won), opponentAverage: averageOf(!won) }),
  };
}

export const expectedRecord = (changes) => changes.map(resultOf).reduce(addResult, NEW_RECORD);

/** Until a game is taken back, each change starts where the one before it ended. */
export function expectedStart(changes, index, modeRating) {
  if (modeRating.sequence !== gamesPlayed(modeRating)) return {};
  return { before: changes[index - 1]?.after ?? START_RATING, gamesBefore: index };
}

/** History lines by page. */
export function expectedHistory(changes) {
  const pages = {};
  for (const change of changes) {
    (pages[pageOf(change.sequence)] ??= {})[change.sequence] = toLine(resultOf(change));
  }
  return pages;
}

/** Counts by pair id, and then by `mode.ending`. `lineups` holds each game's changes. */
export function expectedPairs(playerId, lineups) {
  const pairs = {};
  for (const lineup of lineups) {
    for (const { playerIds, ending } of pairsIn(lineup)) {
      if (!playerIds.includes(playerId)) continue;
      const [counts, field] = [(pairs[pairId(playerIds)] ??= {}), `${lineup[0].mode}.${ending}`];
      counts[field] = (counts[field] ?? 0) + 1;
    }
  }
  return pairs;
}
