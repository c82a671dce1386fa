import { roundCoordinate } from '@basketball/functions/domain/position.js';
import { MINUTE } from '@basketball/functions/domain/time.js';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { refusal } from '../../lib/errors.js';
import { queryClient } from '../../lib/queryClient.js';

const QUERY_KEY = ['position'];
const FIX_TIMEOUT_MS = 10_000;

// The exact position goes no further than this function.
async function roughPosition({ mayPrompt }) {
  try {
    const fix = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    });
    const { coords } = await pTimeout(fix, { milliseconds: FIX_TIMEOUT_MS });
    return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
  } catch {
    throw refusal('location-unavailable');
  }
}

/** Asks for permission if need be. Rejects with `location-denied` or `location-unavailable`. */
export async function askForPosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw refusal('location-denied');
  return queryClient.setQueryData(QUERY_KEY, await roughPosition({ mayPrompt: true }));
}

/** The device's `{ lat, lng }` to about 1 km, or null without permission or a fix. Never prompts. */
export const currentPosition = () =>
  queryClient.fetchQuery({
    queryKey: QUERY_KEY,
    networkMode: 'always',
    staleTime: MINUTE,
    queryFn: async () => {
      const { granted } = await Location.getForegroundPermissionsAsync();
      return granted ? roughPosition({ mayPrompt: false }).catch(() => null) : null;
    },
  });
