export const GAMES_TO_RANK = 5;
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
