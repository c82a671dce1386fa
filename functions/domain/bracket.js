const SIDES = ['teamAEntryId', 'teamBEntryId'];

const roundCount = (teamCount) => Math.ceil(Math.log2(teamCount));

export const roundsOf = (teamCount) =>
  Array.from({ length: roundCount(teamCount) }, (_, index) => index + 1);

/** How many teams a round has room for: 2 in the final, 4 in the semi-finals. */
export const teamsInRound = (round, teamCount) => 2 ** (roundCount(teamCount) - round + 1);

export const sidesOf = (match) => SIDES.map((side) => match[side]);

/** Seeds from the top of the bracket down. Each meets its mirror, so no bye meets another. */
const seedOrder = (size) =>
  size === 1 ? [0] : seedOrder(size / 2).flatMap((seed) => [seed, size - 1 - seed]);

/** The match that this one's winner plays next. The final has none. */
export const nextMatch = (matches, { round, slot }) =>
  matches.find((other) => other.round === round + 1 && other.slot === Math.floor(slot / 2));

export const withWinnerOf = (match, next) => ({
  ...next,
  [SIDES[match.slot % 2]]: match.winnerEntryId,
});

/** A result can be entered once both teams are known, and changed until the next match has one. */
export const takesResult = (matches, match) =>
  sidesOf(match).every(Boolean) && !(nextMatch(matches, match) ?? match).winnerEntryId;

const newMatch = (round, slot, [teamAEntryId = null, teamBEntryId = null]) => {
  const isBye = round === 1 && !teamBEntryId;
  return {
    round,
    slot,
    teamAEntryId,
    teamBEntryId,
    winnerEntryId: isBye ? teamAEntryId : null,
    decidedBy: isBye ? 'bye' : null,
    scoreA: null,
    scoreB: null,
    gameId: null,
  };
};

/** Every match of the smallest bracket that holds the entries. The first entries get the byes. */
export function drawBracket(entryIds) {
  const matches = [];
  let places = seedOrder(teamsInRound(1, entryIds.length)).map((seed) => entryIds[seed]);

  for (const round of roundsOf(entryIds.length)) {
    const drawn = Array.from({ length: places.length / 2 }, (_, slot) =>
      newMatch(round, slot, places.slice(2 * slot, 2 * slot + 2)),
    );
    matches.push(...drawn);
    places = drawn.map(({ winnerEntryId }) => winnerEntryId);
  }
  return matches;
}
