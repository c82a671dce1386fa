import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { keptOnDevice, queryClient } from '../lib/queryClient.js';

/**
 * A live list that loads more as it is scrolled, shaped for QueryList. `listOf(size)` gives the
 * query options for its first `size` rows. One listener covers every row, so none is skipped or
 * repeated when rows arrive or move. The size doubles, which keeps all reads under twice the last.
 */
export function useGrowingList(queryKey, firstSize, listOf) {
  const [size, setSize] = useState(firstSize);
  const keyOf = (rows) => (rows === firstSize ? queryKey : [...queryKey, rows]);
  const grown = {
    gcTime: 0,
    initialData: () => queryClient.getQueryData(keyOf(size / 2)),
    initialDataUpdatedAt: 0,
  };
  const { data, dataUpdatedAt, error, isFetching, isPaused, refetch } = useQuery({
    queryKey: keyOf(size),
    ...listOf(size),
    ...(size === firstSize ? keptOnDevice : grown),
  });
  const isGrowing = data !== undefined && dataUpdatedAt === 0;

  // The key is a new array on each render, so the effect compares its text.
  const keyJson = JSON.stringify(queryKey);
  // Only the first rows are kept on the device, and their own listener has ended.
  useEffect(() => {
    if (size > firstSize) queryClient.setQueryData(JSON.parse(keyJson), data?.slice(0, firstSize));
  }, [keyJson, firstSize, size, data]);

  return {
    data,
    error,
    isFetching,
    isPaused,
    refetch,
    hasNextPage: isGrowing || data?.length >= size,
    isFetchingNextPage: isGrowing,
    fetchNextPage: () => setSize(size * 2),
  };
}
