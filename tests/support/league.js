import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { boardFields, standingFields } from '../../functions/domain/board.js';
import { placeKey } from '../../functions/domain/places.js';
import { roundCoordinate } from '../../functions/domain/position.js';
import { db } from '../../functions/lib/admin.js';
import { modeRatingRef } from '../../functions/players/refs.js';

const withinTurn = (lng) => ((lng + 540) % 360) - 180;

/** A standing with its player's name and home, for a player who needs no account. */
export function aStanding(fields) {
  const playerId = fields.playerId ?? randomUUID();
  const displayName = `Rival ${playerId.slice(0, 6)}`;
  return { playerId, displayName, rating: 1000, wins: 3, losses: 2, ...fields };
}

/** Grid positions up to `lat` and `lng` degrees from a centre. */
export function positionsAround(centre, spread) {
  const offsets = (degrees) => fc.integer({ min: -degrees * 100, max: degrees * 100 });
  return fc
    .tuple(offsets(spread.lat), offsets(spread.lng))
    .map(([north, east]) => ({
      lat: roundCoordinate(centre.lat + north / 100),
      lng: roundCoordinate(withinTurn(centre.lng + east / 100)),
    }))
    .filter(({ lat }) => Math.abs(lat) <= 90);
}

/** Standings drawn from fast-check's arbitraries, the same on every run. */
export function generateLeague(size, { home, position, rating, wins, losses }) {
  const players = fc.record({ home, position, rating, wins, losses });
  return fc
    .sample(players, { numRuns: size, seed: Number(process.env.SEED ?? 23), unbiased: true })
    .map((player) => aStanding({ ...player, ...player.home, ...player.position }));
}

/** A standing as a `[ref, data]` pair, stored as an approval would store it. */
export function ratingDocument(mode, standing) {
  const { playerId, rating, wins, losses, city } = standing;
  const copies = boardFields({ ...standing, cityKey: placeKey(city) });
  return [
    modeRatingRef(playerId, mode),
    { playerId, mode, rating, wins, losses, ...standingFields(standing), ...copies },
  ];
}

/** Stores `[ref, data]` pairs for as long as `work` runs. Ratings without games would fail the audit. */
export async function withPlanted(documents, work) {
  const [planting, removal] = [db().batch(), db().batch()];
  for (const [ref, data] of documents) {
    planting.set(ref, data);
    removal.delete(ref);
  }
  await planting.commit();
  try {
    return await work();
  } finally {
    await removal.commit();
  }
}

export const withLeague = (mode, standings, work) =>
  withPlanted(
    standings.map((standing) => ratingDocument(mode, standing)),
    work,
  );
