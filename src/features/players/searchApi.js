import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { call } from '../../lib/call.js';

/**
 * The server's pages of players for `query`. Each query has its own key, so a late reply can't
 * replace a newer one, and none is kept for later, so a rename or a block shows in the next search.
 */
export const useFoundPlayers = (query) =>
  useInfiniteQuery({
    queryKey: ['directory', 'search', query],
    queryFn: ({ pageParam }) => call('searchPlayers', { query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: Boolean(query),
    placeholderData: query ? keepPreviousData : undefined,
    gcTime: 0,
  });
