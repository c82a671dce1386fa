import { hashKey } from '@tanstack/react-query';
import { queryClient } from './queryClient.js';
import { request } from './request.js';

const listeners = new Map();

function stopListening(queryHash) {
  listeners.get(queryHash)?.();
  listeners.delete(queryHash);
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const isAbandoned = type === 'observerRemoved' && query.getObserversCount() === 0;
  if (isAbandoned || type === 'removed') stopListening(query.queryHash);
});

function listen(queryKey, watch) {
  const queryHash = hashKey(queryKey);
  stopListening(queryHash);

  return new Promise((resolve, reject) => {
    let hasAnswered = false;
    const onData = (data) => {
      hasAnswered = true;
      queryClient.setQueryData(queryKey, data);
      resolve(data);
    };
    const onError = (error) => {
      stopListening(queryHash);
      // Access that was lost must not leave the old answer on screen.
      if (hasAnswered) queryClient.resetQueries({ queryKey, exact: true });
      else reject(error);
    };
    listeners.set(queryHash, watch(onData, onError));
  });
}

/**
 * Query options that keep a query current from `watch(onData, onError) => stop`. Components that
 * share a key share one listener, which ends with the last of them.
 */
export const live = (watch) => ({
  staleTime: ({ queryHash }) => (listeners.has(queryHash) ? Infinity : 0),
  // Taking `signal` makes the cache drop this fetch when its last component leaves.
  queryFn: ({ queryKey, signal: _signal }) => request(() => listen(queryKey, watch)),
});
