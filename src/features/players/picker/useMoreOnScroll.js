import { useEffect, useState } from 'react';

const SCREENFUL = 8;

/**
 * Gives a list's `onEndReached`. Pages load until one adds a row: a page can hold only people who
 * are already listed, and a list that hasn't grown doesn't report its end again.
 */
export function useMoreOnScroll({ rows, query, status, found }) {
  const [listSeenToEnd, setListSeenToEnd] = useState();
  const list = `${rows.length} ${query}`;
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = found;
  const isAtEnd = listSeenToEnd === list || rows.length < SCREENFUL;
  const isDue = isAtEnd && status === 'done' && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [isDue, data, fetchNextPage]);

  return () => setListSeenToEnd(list);
}
