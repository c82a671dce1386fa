import { useQuery } from '@tanstack/react-query';
import { arrayUnion, limit, orderBy, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { useGrowingList } from '../../hooks/useGrowingList.js';
import { useNow } from '../../hooks/useNow.js';
import { liveDoc, liveList, removeDoc, saveNow } from '../../lib/firestore.js';
import { keptOnDevice } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { toDateString } from './calendar.js';

const FIRST_OF_WEEK = 40;
const FIRST_SERIES = 4;
const UPCOMING = 3;

const seriesPath = (seriesId) => ['recurringSeries', seriesId];

const myOccurrences = (from, ...constraints) =>
  liveList(
    ['occurrences'],
    where('hostId', '==', myId()),
    where('startsAt', '>=', new Date(from)),
    orderBy('startsAt'),
    ...constraints,
  );

export const useOccurrences = (from, until) =>
  useGrowingList(['occurrences', from], FIRST_OF_WEEK, (size) =>
    myOccurrences(from, where('startsAt', '<', new Date(until)), limit(size)),
  );

export function useUpcomingOccurrences() {
  const now = useNow();
  const query = useQuery({
    queryKey: ['upcomingOccurrences'],
    ...myOccurrences(now, limit(UPCOMING)),
    ...keptOnDevice,
  });
  const { data, refetch } = query;

  // A listener keeps the time at which it began, so each game that starts needs a new one.
  const hasOneStarted = data?.[0]?.startsAt < now;
  useEffect(() => {
    if (hasOneStarted) refetch({ cancelRefetch: false });
  }, [hasOneStarted, refetch]);
  return { ...query, data: data?.filter(({ startsAt }) => startsAt >= now) };
}

/** A player's series that have not ended. */
export function useHostedSeries(playerId) {
  const today = toDateString(useNow());
  return useGrowingList(['hostedSeries', playerId], FIRST_SERIES, (size) =>
    liveList(
      ['recurringSeries'],
      where('hostId', '==', playerId),
      where('endDate', '>=', today),
      orderBy('endDate'),
      limit(size),
    ),
  );
}

export const useSeries = (seriesId) =>
  useQuery({ queryKey: ['series', seriesId], gcTime: 0, ...liveDoc(seriesPath(seriesId)) });

// Hermes cannot list time zones, and only the series form needs them.
export const useTimeZones = () =>
  useQuery({
    queryKey: ['timeZones'],
    queryFn: async () => (await import('./timeZones.json')).default,
    networkMode: 'always',
    staleTime: Infinity,
  });

// An empty union starts a new series' list, and keeps an edited one's.
export const saveSeries = (seriesId, fields) =>
  saveNow(seriesPath(seriesId), { ...fields, hostId: myId(), cancelledDates: arrayUnion() });

export const cancelOccurrence = ({ seriesId, date }) =>
  saveNow(seriesPath(seriesId), { cancelledDates: arrayUnion(date) });

export const deleteSeries = (seriesId) => removeDoc(seriesPath(seriesId));
