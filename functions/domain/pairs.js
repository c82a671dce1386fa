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

/** A pair's games in some `modes`, as one of its two players sees them. */
export function recordWith(pair, modes, playerId) {
  const count = (ending) => modes.reduce((sum, mode) => sum + (pair[mode]?.[ending] ?? 0), 0);
  const [own, other] =
    playerId === pair.playerIds[0] ? ['firstWon', 'secondWon'] : ['secondWon', 'firstWon'];
  return {
    against: { wins: count(own), losses: count(other) },
    beside: { wins: count('bothWon'), losses: count('bothLost') },
  };
}
