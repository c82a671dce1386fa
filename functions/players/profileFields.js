import { z } from 'zod';
import { MAX_LENGTH } from '../domain/limits.js';
import { NAME_LENGTH, nameProblem } from '../domain/names.js';
import { COUNTRIES } from '../domain/countries.js';
import { findPlace, placeKey } from '../domain/places.js';
import { cleanLine } from '../domain/text.js';
import { invalid } from '../lib/refusals.js';
import { latitude, line, longitude } from '../lib/schemas.js';

export const place = line(MAX_LENGTH.label);
export const position = z.object({ lat: latitude, lng: longitude });

export function readName(typed) {
  const problem = nameProblem(typed);
  if (problem) throw invalid(problem, { field: 'displayName', ...NAME_LENGTH });
  return cleanLine(typed);
}

export function readHome(typed) {
  const country = findPlace(COUNTRIES, typed.country);
  if (!country) throw invalid('unknown-country', { field: 'country' });
  const state = findPlace(country.states, typed.state);
  if (!state) throw invalid('unknown-state', { field: 'state' });
  const cityKey = placeKey(typed.city);
  if (!cityKey) throw invalid('unknown-city', { field: 'city' });
  return { city: typed.city, cityKey, state: state.code, country: country.code };
}
