import { MINUTE } from '@basketball/functions/domain/time.js';
import { QueryClient } from '@tanstack/react-query';

/** Query options: the answer is saved on the device, and shows first after a restart. */
export const keptOnDevice = { gcTime: Infinity, meta: { keptOnDevice: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: MINUTE / 2, retry: false },
    // A mutation made offline fails with a notice. What must wait for a signal uses the outbox.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: keptOnDevice.gcTime } },
  },
});

/** Reads again whatever starts with `queryKey`. Invalidating alone would let a first read stand. */
export async function refresh(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
