// Two players share one document, which counts for each mode how their games together ended.
// "First" is the player whose id sorts first.

export const pairId = (playerIds) => [...playerIds].sort().join('_');

function endingOf(first, second) {
  if (first.won === second.won) return first.won ? 'bothWon' : 'bothLost';
  return first.won ? 'firstWon' : 'secondWon';
}

/** Every pair among a game's `{ playerId, won }`, with the count that the game adds to. */
export const pairsIn = (changes) =>
  changes.flatMap((first) =>
    changes
      .filter((second) => first.playerId < second.playerId)
      .map((second) => ({
        playerIds: [first.playerId, second.playerId],
        ending: endingOf(first, second),
      })),
  );

/** One mode's counts as `playerId` sees them. */
export function recordWith(counts, playerId, otherId) {
  const { firstWon = 0, secondWon = 0, bothWon = 0, bothLost = 0 } = counts ?? {};
  const [wins, losses] = playerId < otherId ? [firstWon, secondWon] : [secondWon, firstWon];
  return { against: { wins, losses }, beside: { wins: bothWon, losses: bothLost } };
}
