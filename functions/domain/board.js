export const SCOPES = ['local', 'state', 'national', 'global'];
export const GAMES_TO_RANK = 5;
export const BOARD_PAGE_SIZE = 25;
/** How many players show on each side of you. */
export const NEIGHBOURS = 5;

const WINS_SPAN = 1e7;

/** What a ModeRating carries about its record, so that a board is one indexed query. */
export const standingFields = ({ rating, wins, losses }) => ({
  ranked: wins + losses >= GAMES_TO_RANK,
  sortKey: rating * WINS_SPAN + wins,
});

/** What a ModeRating copies from its player. */
export const boardFields = ({ displayName, country, state, cityKey, lat = null, lng = null }) => ({
  displayName,
  country,
  state,
  cityKey,
  lat,
  lng,
});

/**
 * Ranks consecutive rows of a board, with equal keys sharing a rank (1, 2, 2, 4). Rows from further
 * down need to know how many players of the board are `ahead` of their first, and `level` with it.
 */
export function withRanks(rows, { ahead = 0, level } = {}) {
  const keys = rows.map(({ sortKey }) => sortKey);
  const levelHere = keys.lastIndexOf(keys[0]) + 1;
  const levelEarlier = (level ?? levelHere) - levelHere;

  return rows.map((row) => {
    const betterHere = keys.indexOf(row.sortKey);
    return { ...row, rank: 1 + ahead + (betterHere > 0 ? levelEarlier + betterHere : 0) };
  });
}
