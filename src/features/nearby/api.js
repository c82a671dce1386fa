import { useQuery } from '@tanstack/react-query';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn.js';
import { accountStore } from '../../lib/accountStore.js';
import { call } from '../../lib/call.js';
import { locateViewer } from '../players/locateViewer.js';

const useFallback = accountStore('nearby', { isCitySet: false });

/** From now on, Nearby shows the profile's city whenever it has no position. */
export const fallBackOnCity = () => useFallback.setState({ isCitySet: true });

/**
 * A query of `{ centre, players, hasMore }`, or of null with neither a position nor a city. It is
 * never saved on the device, where a position would outlast its player's wish to share it.
 */
export function useNearby() {
  const { isCitySet } = useFallback();
  return useRefetchOnReturn(
    useQuery({
      queryKey: ['directory', 'nearby', isCitySet],
      queryFn: async () => {
        const centre = await locateViewer();
        return centre || isCitySet ? { ...(await call('getNearby', centre)), centre } : null;
      },
    }),
  );
}
