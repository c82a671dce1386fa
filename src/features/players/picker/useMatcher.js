import { useQuery } from '@tanstack/react-query';

/** Matching needs a large transliteration table, which loads only when a picker first opens. */
export const useMatcher = () =>
  useQuery({
    queryKey: ['matcher'],
    queryFn: async () => ({ ...(await import('./matcher.js')) }),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: Infinity,
  }).data;
