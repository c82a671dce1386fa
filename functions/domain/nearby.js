import { distanceKm } from './position.js';

/** The most players that Nearby lists. */
export const NEARBY_LIMIT = 50;

export const nearestFirst = (centre, players) =>
  players
    .map((player) => ({ ...player, km: distanceKm(centre, player) }))
    .sort((a, b) => a.km - b.km);
