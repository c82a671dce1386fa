import { denied, invalid } from '../lib/refusals.js';
import { latitude, longitude } from '../lib/schemas.js';
import { playerRef } from '../players/refs.js';

/** The input fields that say where a caller is looking from. */
export const centreFields = { lat: latitude.nullish(), lng: longitude.nullish() };

/** The position that a caller sent, or null if they sent none. */
export function readCentre({ lat, lng }) {
  if (lat == null && lng == null) return null;
  if (lat != null && lng != null) return { lat, lng };
  throw invalid('invalid-field', {
    field: lat == null ? 'lat' : 'lng',
    problem: 'Send lat and lng together',
  });
}

export async function readViewer(moment, playerId) {
  const viewer = await moment.get(playerRef(playerId));
  if (!viewer.exists) throw denied('no-profile');
  return viewer.data();
}

// State codes repeat between countries, and city names between states.
export const inCountry = (query, home) => query.where('country', '==', home.country);
export const inState = (query, home) => inCountry(query, home).where('state', '==', home.state);
export const inCity = (query, home) => inState(query, home).where('cityKey', '==', home.cityKey);
