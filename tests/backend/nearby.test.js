import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { meterCall } from '../../bench/lib/meter.js';
import { NEARBY_LIMIT } from '../../functions/domain/nearby.js';
import { getNearby } from '../../functions/nearby/index.js';
import { blockRef, playerRef } from '../../functions/players/refs.js';
import { refusal } from '../support/backend.js';
import { kmBetween } from '../support/bruteForce.js';
import { positionsAround, withPlanted } from '../support/league.js';
import { newPlayer, uniqueName } from '../support/players.js';

const TAVEUNI = { lat: -16.8, lng: 179.9 };
const city = uniqueName('Waiyevo');

let viewer;
beforeAll(async () => {
  viewer = await newPlayer({ city, position: TAVEUNI });
});

const sharingAt = (position) => [playerRef(randomUUID()), { shareLocation: true, ...position }];
const idsNear = async (centre) =>
  (await viewer.call('getNearby', centre)).players.map(({ playerId }) => playerId);

test('lists the others within 25 km, nearest first, across the 180th meridian', async () => {
  const players = [179.9, 179.8, -179.87, -179.86].map((lng) => sharingAt({ ...TAVEUNI, lng }));
  const reply = await withPlanted(players, () => viewer.call('getNearby', TAVEUNI));
  expect(reply.hasMore).toBe(false);
  expect(reply.players.map(({ playerId, km }) => [playerId, Math.round(km)])).toEqual(
    [0, 11, 24].map((km, index) => [players[index][0].id, km]),
  );
});

test.each([
  ['spread out', positionsAround(TAVEUNI, { lat: 0.25, lng: 0.25 })],
  ['on the same court', fc.constant(TAVEUNI)],
  ['all across town', positionsAround({ lat: -16.65, lng: 179.9 }, { lat: 0.01, lng: 0.01 })],
])('reads only the nearest of a crowd that is %s', async (_layout, positions) => {
  const crowd = fc.sample(positions, { numRuns: 200, unbiased: true });
  const { documents, result } = await withPlanted(crowd.map(sharingAt), () =>
    meterCall(getNearby, viewer, TAVEUNI),
  );
  const nearest = crowd.map((position) => kmBetween(TAVEUNI, position)).sort((a, b) => a - b);

  expect(documents).toBeLessThanOrEqual(60);
  expect(result.hasMore).toBe(true);
  expect(result.players).toHaveLength(NEARBY_LIMIT);
  result.players.forEach(({ km }, index) =>
    expect(Math.abs(km - nearest[index])).toBeLessThan(0.1),
  );
});

test('a player is found, by position or by city, only while they share', async () => {
  const player = await newPlayer({ city });
  const whereFound = async () => [await idsNear(TAVEUNI), await idsNear({})];
  expect(await whereFound()).toEqual([[], []]);

  await player.call('updateProfile', { shareLocation: true, position: TAVEUNI });
  expect(await whereFound()).toEqual([[player.playerId], [player.playerId]]);

  await player.call('updateProfile', { shareLocation: false });
  expect(await whereFound()).toEqual([[], []]);
});

test('a block hides each player from the other', async () => {
  const players = [TAVEUNI, TAVEUNI, TAVEUNI].map(sharingAt);
  const [blocked, blocker, other] = players.map(([{ id }]) => id);
  const blocks = [
    [viewer.playerId, blocked],
    [blocker, viewer.playerId],
  ].map(([blockerId, blockedId]) => [blockRef(blockerId, blockedId), { blockerId, blockedId }]);
  expect(await withPlanted([...players, ...blocks], () => idsNear(TAVEUNI))).toEqual([other]);
});

test('refuses half a position', async () => {
  await expect(idsNear({ lng: 10 })).rejects.toMatchObject(
    refusal('invalid-argument', 'invalid-field', { field: 'lat' }),
  );
});
