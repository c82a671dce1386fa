import { collection, dataOf } from '../../functions/lib/firestore.js';
import { accountRef, blockRef } from '../../functions/players/refs.js';
import { refusal, stored } from '../support/backend.js';
import { connect, newPlayer, newPlayers, newUser } from '../support/players.js';
import { hostTournament, openPortal } from '../support/tournaments.js';

let portal, ana, ben, cal, dee, eve;

beforeAll(async () => {
  let host;
  [host, ana, ben, cal, dee, eve] = await newPlayers(6);
  portal = await openPortal(host);
});

const isRefused = (call, ...how) => expect(call).rejects.toMatchObject(refusal(...how));

async function pushesAbout({ name }, { playerId }) {
  const { docs } = await collection('notifications').where('playerId', '==', playerId).get();
  const pushes = docs.map(dataOf).filter(({ params }) => params.name === name);
  return pushes.map(({ type }) => type.split('.').pop()).sort();
}

test('an entry is a full team of live players, each in one entry at most', async () => {
  const cup = await hostTournament(portal, { mode: '2v2' });
  const entryId = await cup.enter([ana, ben]);
  expect(await cup.enter([ana, ben])).toBe(entryId);
  const leaver = await newPlayer();
  await accountRef(leaver.authId).delete();
  await blockRef(eve.playerId, cal.playerId).set({
    blockerId: eve.playerId,
    blockedId: cal.playerId,
  });

  await isRefused(cup.enter([cal]), 'invalid-argument', 'entry-team-size', { size: 2 });
  await isRefused(cup.enter([cal, cal]), 'invalid-argument', 'entry-team-size');
  await isRefused(cup.enter([cal, ben]), 'failed-precondition', 'already-entered', {
    playerId: ben.playerId,
  });
  for (const teammate of [eve, leaver, { playerId: 'nobody' }]) {
    await isRefused(cup.enter([cal, teammate]), 'permission-denied', 'teammate-unavailable');
  }

  expect((await cup.view()).tournament.teams).toEqual([{ entryId, captainId: ana.playerId }]);
  expect([await pushesAbout(cup, ana), await pushesAbout(cup, ben)]).toEqual([[], ['entered']]);
});

test('a team can change until the start, which waits for it to be whole', async () => {
  const cup = await hostTournament(portal, { mode: '2v2' });
  const entryId = await cup.enter([ana, ben]);
  await cup.enter([cal, dee]);
  const change = (player, action, incoming, outgoing) =>
    player.call('changeEntry', {
      tournamentId: cup.tournamentId,
      entryId,
      action,
      inId: incoming?.playerId,
      outId: outgoing?.playerId,
    });

  await isRefused(change(ben, 'withdraw'), 'permission-denied', 'not-captain');
  await isRefused(change(cal, 'replace', eve, ben), 'permission-denied', 'not-captain');
  await isRefused(change(ana, 'backOut'), 'permission-denied', 'not-teammate');
  await isRefused(change(ana, 'replace', eve, ana), 'failed-precondition', 'entry-complete');
  await isRefused(change(ana, 'replace', dee, ben), 'failed-precondition', 'already-entered');

  await change(ana, 'replace', eve, ben);
  await change(eve, 'backOut');
  expect(await cup.post('start')).toMatchObject({ reason: 'team-short-handed' });
  await change(ana, 'replace', ben);
  expect(await cup.post('start')).toMatchObject({ status: 200 });

  await isRefused(change(ana, 'withdraw'), 'failed-precondition', 'tournament-live');
  expect(await pushesAbout(cup, ana)).toEqual(['backedOut', 'started']);
  expect(await pushesAbout(cup, ben)).toEqual(['entered', 'entered', 'replaced', 'started']);
});

test('a result advances at once, and is rated only while its losers stand by it', async () => {
  const cup = await hostTournament(portal, { maxTeams: '32' });
  const entries = [await cup.enter([ana]), await cup.enter([ben]), await cup.enter([cal])];
  await cup.post('start');
  const semiFinal = await cup.matchOf(entries[1]);
  const gameOf = async ({ matchId }) =>
    stored(`games/${(await stored(`tournamentMatches/${matchId}`)).gameId}`);
  const calsRating = async () => (await stored(`modeRatings/${cal.playerId}_1v1`))?.rating ?? 1000;

  await cup.post('score', { ...semiFinal, scoreA: ' 9 ', scoreB: '１１' });
  const game = await gameOf(semiFinal);
  expect(game).toMatchObject({
    status: 'Pending',
    tournamentMatchId: semiFinal.matchId,
    submittedBy: cal.playerId,
    teamA: [cal.playerId],
    scoreA: 11,
    scoreB: 9,
  });
  expect((await cup.matchOf(entries[0])).sides).toEqual([entries[0], entries[2]]);
  expect(await calsRating()).toBe(1000);
  await ben.call('respondToGame', { gameId: game.id, decision: 'approve' });
  expect(await calsRating()).toBe(1016);

  await cup.post('score', { ...semiFinal, scoreA: '11', scoreB: '9' });
  expect(await stored(`games/${game.id}`)).toMatchObject({ status: 'Cancelled' });
  expect(await gameOf(semiFinal)).toMatchObject({ status: 'Pending', teamA: [ben.playerId] });
  expect(await calsRating()).toBe(1000);

  const final = { ...(await cup.matchOf(entries[1])), walkoverTo: entries[1] };
  expect(await cup.post('walkover', final)).toMatchObject({ reason: 'confirm-final' });
  await cup.post('walkover', { ...final, confirmed: true });
  expect(await gameOf(final)).toBeNull();
  expect(await cup.view()).toMatchObject({
    tournament: { status: 'Completed', championEntryId: entries[1], prizeCents: 0 },
    payments: [],
    payouts: [],
  });
  expect(await cup.post('cancel')).toMatchObject({ reason: 'tournament-completed' });
});

test.each([
  ['enterTournament', { tournamentId: 'gone', teammateIds: [] }, 'no-tournament'],
  [
    'changeEntry',
    { tournamentId: 'gone', entryId: 'gone', action: 'replace', inId: 'x' },
    'no-tournament',
  ],
  ['claimPrize', { payoutId: 'gone' }, 'not-your-prize'],
])('%s refuses strangers and bad fields', async (name, input, reason) => {
  await isRefused(connect().call(name, input), 'unauthenticated', 'signed-out');
  await isRefused((await newUser()).call(name, input), 'permission-denied', 'no-profile');
  await expect(ana.call(name, input)).rejects.toMatchObject({ details: { reason } });

  for (const field of Object.keys(input)) {
    for (const value of [undefined, 7, 'x'.repeat(999), '../players']) {
      await expect(ana.call(name, { ...input, [field]: value })).rejects.toMatchObject({
        code: 'functions/invalid-argument',
        details: { field },
      });
    }
  }
});
