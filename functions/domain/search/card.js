import { MODES } from '../modes.js';
import { listingOf } from './known.js';

function bestRatingOf({ ratings = {} }) {
  const [mode] = MODES.filter((one) => one in ratings).sort((a, b) => ratings[b] - ratings[a]);
  return mode ? { mode, rating: ratings[mode] } : null;
}

/** What a search result says of a player, to tell namesakes apart. */
export const cardOf = (player) => ({
  playerId: player.id,
  ...listingOf(player),
  photoUrl: player.photoUrl ?? null,
  bestRating: bestRatingOf(player),
});
