import { gamesPlayed } from '@basketball/functions/domain/elo.js';

export const isPlayed = (modeRating) => gamesPlayed(modeRating) > 0;

/** The mode whose rating moved last, or the first when none has. */
export const latestOf = (modeRatings) =>
  modeRatings.filter(isPlayed).sort((a, b) => b.updatedAt - a.updatedAt)[0] ?? modeRatings[0];
