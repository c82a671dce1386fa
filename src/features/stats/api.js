import { resultsIn } from '@basketball/functions/domain/history.js';
import { MODES } from '@basketball/functions/domain/modes.js';
import { pairId } from '@basketball/functions/domain/pairs.js';
import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';
import { liveDoc, liveList } from '../../lib/firestore.js';
import { keptOnDevice } from '../../lib/queryClient.js';
import { useModeRatings } from '../games/ratingsApi.js';

/** One query of a player's five ModeRatings, in the order of MODES. */
export function useAllModes(playerId) {
  const queries = useModeRatings(MODES.map((mode) => ({ playerId, mode })));
  const unanswered = queries.filter(({ data }) => data === undefined);
  if (unanswered.length === 0) {
    return { data: queries.map(({ data }, index) => ({ ...data, playerId, mode: MODES[index] })) };
  }
  const [{ isPaused, isFetching, error }] = unanswered;
  return { isPaused, isFetching, error, refetch: () => unanswered.map((query) => query.refetch()) };
}

const oldestFirst = (pages) => [...pages].reverse().flatMap(resultsIn);

/** The results on the newest `pages` of a mode's history. They are too large to keep on the device. */
export const useResults = ({ playerId, mode }, pages) =>
  useQuery({
    queryKey: ['ratingHistory', playerId, mode, pages],
    select: oldestFirst,
    ...liveList(
      ['ratingHistory'],
      where('playerId', '==', playerId),
      where('mode', '==', mode),
      orderBy('page', 'desc'),
      limit(pages),
    ),
  });

export const usePairRecord = (playerIds) =>
  useQuery({
    queryKey: ['pairRecord', pairId(playerIds)],
    ...liveDoc(['pairRecords', pairId(playerIds)]),
    ...keptOnDevice,
  });
