import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage.js';
import { fitWithin } from './fitWithin.js';
import { queryClient } from './queryClient.js';

// Android cannot read a stored value of more than 2 MB.
const MAX_BYTES = 1_500_000;
// Each one is restored before the first screen shows.
const MAX_QUERIES = 800;

const lastUsed = ({ queryHash, state }) =>
  queryClient.getQueryCache().get(queryHash)?.isActive()
    ? Number.MAX_SAFE_INTEGER
    : state.dataUpdatedAt;

function serializeNewest({ clientState, ...cache }) {
  const newest = [...clientState.queries]
    .sort((a, b) => lastUsed(b) - lastUsed(a))
    .slice(0, MAX_QUERIES)
    // An answer stays good when a later refresh fails.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
  const queries = fitWithin(MAX_BYTES, newest);
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Fills the query cache from a player's saved answers, and keeps saving. Returns `[stop, filled]`. */
export function openDeviceCache(playerId) {
  queryClient.clear();
  return persistQueryClient({
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: 'cache',
      storage: accountStorage(playerId),
      serialize: serializeNewest,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.keptOnDevice && state.data !== undefined,
    },
  });
}
