import { MODES } from '@basketball/functions/domain/modes.js';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn.js';
import { useRefreshOnChange } from '../../hooks/useRefreshOnChange.js';
import { accountStore } from '../../lib/accountStore.js';
import { call } from '../../lib/call.js';
import { keptOnDevice } from '../../lib/queryClient.js';
import { locateViewer } from '../players/locateViewer.js';
import { joinPages } from './pages.js';

// Anyone's game can move a rank, so what is cached only stands in while it is asked for again.
const alwaysChecked = { ...keptOnDevice, staleTime: 0 };

export const useFilters = accountStore('rankingFilters', { mode: MODES[0], scope: 'local' });

const centreOf = (scope) => (scope === 'local' ? locateViewer() : null);

async function fetchPage(filters, previous) {
  // A cursor belongs to one circle, wherever the device has gone since.
  const centre = previous ? previous.centre : await centreOf(filters.scope);
  const page = await call('getLeaderboard', { ...filters, ...centre, cursor: previous?.cursor });
  return { ...page, centre, readAt: Date.now() };
}

/** An infinite query of `{ rows, me, region, centre, readAt }`. */
export const useBoard = ({ mode, scope }) =>
  useRefetchOnReturn(
    usePagedQuery({
      queryKey: ['directory', 'board', mode, scope],
      queryFn: ({ pageParam }) => fetchPage({ mode, scope }, pageParam),
      initialPageParam: null,
      getNextPageParam: ({ centre, nextCursor }) => nextCursor && { centre, cursor: nextCursor },
      select: joinPages,
      ...alwaysChecked,
    }),
  );

/** A query of the `rows` around your own, with their `readAt`. */
export const useNeighbours = ({ mode, scope }) =>
  useQuery({
    queryKey: ['directory', 'neighbours', mode, scope],
    queryFn: () => fetchPage({ mode, scope, aroundMe: true }),
    ...alwaysChecked,
  });

/** A query of a ModeRating's Global `{ rank, total }`. The rank is null until it is earned. */
export function useRank({ playerId, mode, sortKey }) {
  const queryKey = ['directory', 'rank', playerId, mode];
  useRefreshOnChange(queryKey, sortKey);
  return useRefetchOnReturn(
    useQuery({ queryKey, queryFn: () => call('getRank', { playerId, mode }), ...alwaysChecked }),
  );
}
