import { COUNTRIES } from '../domain/countries.js';
import { findPlace } from '../domain/places.js';
import { stripsAround } from '../domain/position.js';
import { collection } from '../lib/firestore.js';
import { withinStrips } from '../nearby/strips.js';
import { inCity, inCountry, inState } from '../nearby/viewer.js';

function local(ranked, home, centre) {
  const city = inCity(ranked, home);
  if (!centre) return [city];
  return [...withinStrips(ranked, stripsAround(centre)), city.where('lat', '==', null)];
}

const SCOPE_QUERIES = {
  local,
  state: (ranked, home) => [inState(ranked, home)],
  national: (ranked, home) => [inCountry(ranked, home)],
  global: (ranked) => [ranked],
};

/** The queries that hold a board's players between them, each player once. */
export function boardQueries({ mode, scope, home, centre }) {
  const ranked = collection('modeRatings').where('mode', '==', mode).where('ranked', '==', true);
  return SCOPE_QUERIES[scope](ranked, home, centre);
}

/** The name of the city, state or country that a board covers. A circle or the world has none. */
export function regionName({ scope, centre }, home) {
  if (scope === 'global' || centre) return null;
  if (scope === 'local') return home.city;
  const country = findPlace(COUNTRIES, home.country);
  return (scope === 'state' ? findPlace(country.states, home.state) : country).name;
}
