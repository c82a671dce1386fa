import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { queryClient } from '../lib/queryClient.js';

function dropLaterPages({ queryKey, state: { data, dataUpdatedAt, isInvalidated } }) {
  if (!(data?.pages.length > 1)) return;
  const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, first, { updatedAt: isInvalidated ? 0 : dataUpdatedAt });
}

/** `useInfiniteQuery`, starting over from page one, since a refresh reads every cached page again. */
export function usePagedQuery(options) {
  const queryHash = hashKey(options.queryKey);
  useLayoutEffect(() => dropLaterPages(queryClient.getQueryCache().get(queryHash)), [queryHash]);
  return useInfiniteQuery(options);
}
