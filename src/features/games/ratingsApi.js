import { NEW_STANDING } from '@basketball/functions/domain/elo.js';
import { playersOf } from '@basketball/functions/domain/games.js';
import { useQueries, useQuery } from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore';
import { liveDoc, liveList } from '../../lib/firestore.js';
import { keptOnDevice } from '../../lib/queryClient.js';

const orNew = (modeRating) => modeRating ?? NEW_STANDING;

const modeRatingQuery = ({ playerId, mode }) => ({
  queryKey: ['modeRating', playerId, mode],
  select: orNew,
  ...liveDoc(['modeRatings', `${playerId}_${mode}`]),
  ...keptOnDevice,
});

/** A player's live ModeRating, which has at least `{ rating, wins, losses }`. */
export const useModeRating = (playerId, mode) => useQuery(modeRatingQuery({ playerId, mode }));

/** One such query for each `{ playerId, mode }`. */
export const useModeRatings = (pairs) => useQueries({ queries: pairs.map(modeRatingQuery) });

/** What a Verified game did to the rating of each of its players. */
export const useRatingChanges = (game) =>
  useQuery({
    queryKey: ['ratingChanges', game.id],
    enabled: game.status === 'Verified',
    ...liveList(['ratingChanges'], where('gameId', '==', game.id), limit(playersOf(game).length)),
  });
