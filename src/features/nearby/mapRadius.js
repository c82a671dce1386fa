import { LOCAL_RADIUS_KM } from '@basketball/functions/domain/position.js';

const STEP_KM = 5;

/** How far a map has to reach to show `players`, who come nearest first. */
export const mapRadiusKm = (players) =>
  players.length > 0
    ? STEP_KM * Math.max(1, Math.ceil(players.at(-1).km / STEP_KM))
    : LOCAL_RADIUS_KM;
