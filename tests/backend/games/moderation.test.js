import { RESULTS_PER_PAGE } from '../../../functions/domain/history.js';
import { eraseGames } from '../../../functions/games/erase.js';
import { onSportsmanshipRated, reportGame } from '../../../functions/games/index.js';
import { gameRef } from '../../../functions/games/refs.js';
import { doc } from '../../../functions/lib/firestore.js';
import { erasePlayer } from '../../../functions/players/erase.js';
import { modeRatingRef } from '../../../functions/players/refs.js';
import { ownedBy, pairsOf } from '../../../functions/stats/refs.js';
import { eventually, stored } from '../../support/backend.js';
import {
  audit,
  becomes,
  callAs,
  dispute,
  enrol,
  plantGame,
  standings,
  storedGame,
  verifyGame,
} from '../../support/games.js';

let ana, ben;
beforeEach(async () => ([ana, ben] = await enrol(2)));

/** An edit in the database console, and the wait for the server to settle it. */
async function moderate(gameId, fields) {
  const { revision = 0 } = await storedGame(gameId);
  await gameRef(gameId).update(fields);
  await becomes(gameId, { revision: revision + 1 });
}

async function giveStars(gameId, { playerId: raterId }, { playerId: rateeId }, stars) {
  const ref = doc('sportsmanshipRatings', `${gameId}_${raterId}_${rateeId}`);
  await ref.create({ gameId, raterId, rateeId, stars });
  return ref;
}

const expectStars = ({ playerId }, sportsmanshipAvg, sportsmanshipCount) =>
  eventually(async () =>
    expect(await stored(`players/${playerId}`)).toMatchObject({
      sportsmanshipAvg,
      sportsmanshipCount,
    }),
  );

test('upholding a disputed game rates it, and keeps the reason private', async () => {
  const gameId = await plantGame([ana], [ben]);
  await dispute(ben, gameId, { reason: 'She travelled' });
  await moderate(gameId, { status: ' verified' });

  expect(await standings([ana, ben])).toEqual(['1016 1-0', '984 0-1']);
  expect(await storedGame(gameId)).toMatchObject({ status: 'Verified' });
  expect(JSON.stringify(await storedGame(gameId))).not.toMatch(/dispute|travelled/);
  expect((await stored(`games/${gameId}/notes/dispute`)).reason).toBe('She travelled');
});

test('taking a game back leaves later games standing, and rebuilds the stats', async () => {
  const rout = await verifyGame([ana], [ben], { scoreB: 0 });
  await modeRatingRef(ana.playerId, '1v1').update({ sequence: RESULTS_PER_PAGE - 1 });
  const second = await verifyGame([ana], [ben]);
  const third = await verifyGame([ana], [ben], { scoreB: 19 });
  await moderate(rout, { status: 'Cancelled' });

  expect((await storedGame(rout)).cancelReason).toBe('moderator');
  expect(await standings([ana, ben])).toEqual(['1028 2-0', '972 0-2']);
  expect((await stored(`modeRatings/${ana.playerId}_1v1`)).stats).toMatchObject({
    pointsFor: 42,
    pointsAgainst: 34,
    streak: { won: true, length: 2 },
    biggestWin: { value: 6, gameId: second },
    peak: { value: 1028, gameId: third },
  });
  expect(await audit([ana, ben])).toEqual([]);

  await moderate(rout, { status: 'Verified' });
  expect(await standings([ana, ben])).toEqual(['1041 3-0', '959 0-3']);
  expect(await audit([ana, ben])).toEqual([]);
});

test('an edited score is rated afresh, and an impossible one is cancelled', async () => {
  const gameId = await verifyGame([ana], [ben]);
  await moderate(gameId, { scoreA: 12 });
  expect(await standings([ana, ben])).toEqual(['984 0-1', '1016 1-0']);
  expect(await audit([ana, ben])).toEqual([]);

  await moderate(gameId, { scoreA: 15 });
  expect((await storedGame(gameId)).cancelDetail).toBe('bad-result');
  expect(await standings([ana, ben])).toEqual(['1000 0-0', '1000 0-0']);
});

test('a mistyped status is put back, and a deleted game is taken back', async () => {
  const gameId = await verifyGame([ana], [ben]);
  await gameRef(gameId).update({ status: 'Cancled' });
  await becomes(gameId, { status: 'Verified', verifiedBy: ben.playerId, revision: 1 });

  await gameRef(gameId).delete();
  await eventually(async () => expect(await standings([ana])).toEqual(['1000 0-0']));
  expect(await audit([ana, ben])).toEqual([]);
});

test('stars count once each, and only while their game is Verified', async () => {
  const [first, second] = [await verifyGame([ana], [ben]), await verifyGame([ben], [ana])];
  const ref = await giveStars(first, ben, ana, 5);
  await expectStars(ana, 5, 1);
  await onSportsmanshipRated.run({ data: await ref.get() });
  await giveStars(second, ben, ana, 2);
  await expectStars(ana, 3.5, 2);

  await moderate(second, { status: 'Cancelled' });
  await expectStars(ana, 5, 1);
});

test('a deleted player leaves only an id, and no later ruling brings them back', async () => {
  const verified = await verifyGame([ana], [ben]);
  const [disputed, pending] = [await plantGame([ana], [ben]), await plantGame([ben], [ana])];
  await dispute(ben, disputed);
  await callAs(ben, reportGame, { gameId: verified, reason: 'Not me' });
  const stars = await giveStars(verified, ben, ana, 4);
  await expectStars(ana, 4, 1);

  await erasePlayer(ben.playerId);
  await eraseGames(ben.playerId);
  expect(await standings([ana])).toEqual(['1016 1-0']);
  expect((await storedGame(pending)).status).toBe('Cancelled');
  expect(await storedGame(disputed)).not.toHaveProperty('disputeReason');

  await expectStars(ana, 4, 1);
  await moderate(verified, { status: 'Cancelled' });
  await expectStars(ana, 0, 0);
  await moderate(disputed, { status: 'Verified' });
  const leftovers = [
    ...['modeRatings', 'ratingChanges', 'ratingHistory'].map((path) => ownedBy(ben.playerId, path)),
    ...[verified, disputed].map((gameId) => gameRef(gameId).collection('notes')),
    pairsOf(ben.playerId),
  ];
  for (const query of leftovers) expect((await query.get()).size).toBe(0);
  expect(await stored(stars.path)).toBeNull();
  expect(await audit([ana])).toEqual([]);
});
