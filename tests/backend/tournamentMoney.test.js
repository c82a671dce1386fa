import { STATUSES } from '../../functions/domain/tournaments.js';
import { doc, transact } from '../../functions/lib/firestore.js';
import { auditMoney, auditTournament } from '../../functions/payments/audit.js';
import { receivePaymentEvent } from '../../functions/payments/events.js';
import { claimPrize } from '../../functions/payments/index.js';
import { erasePlayer } from '../../functions/players/erase.js';
import { eraseTournaments, requireSettled } from '../../functions/tournaments/erase.js';
import { hostedBy } from '../../functions/tournaments/records.js';
import { eventually, refusal, stored } from '../support/backend.js';
import { callAs } from '../support/games.js';
import { newPlayer, newPlayers } from '../support/players.js';
import { hostTournament, openPortal, wonTournament } from '../support/tournaments.js';

let host, portal, players, ana, ben, cal, dee, eve;

beforeAll(async () => {
  [host, ...players] = await newPlayers(7);
  [ana, ben, cal, dee, eve] = players;
  portal = await openPortal(host);
});

afterEach(async () => {
  delete process.env.FUNCTIONS_EMULATOR;
  const { docs } = await hostedBy(host.playerId, STATUSES).get();
  for (const { id } of docs) expect(await auditTournament(id)).toEqual([]);
});

// This process is not the emulator, so a callable run here acts as a deployed one unless told otherwise.
const allowTestMoneyHere = () => (process.env.FUNCTIONS_EMULATOR = 'true');

const ofKind = (wanted, { payments }) => payments.filter(({ kind }) => kind === wanted);
const prizeIdOf = ({ tournamentId }, { playerId }) => `${tournamentId}_${playerId}`;
const payoutBecomes = (payoutId, fields) =>
  eventually(async () => expect(await stored(`payouts/${payoutId}`)).toMatchObject(fields));

test('of two teams that pay for the last place at once, one is in and the other is refunded', async () => {
  const cup = await hostTournament(portal, { entryFee: '25' });
  for (const player of [ana, ben, cal]) await cup.payIn([player]);
  for (const player of [dee, eve]) await cup.enter([player], 'test-card-slow');

  const state = await cup.settled();
  const [loser] = [dee, eve].filter(
    ({ playerId }) => !state.tournament.playerIds.includes(playerId),
  );
  expect(state.tournament.prizeCents).toBe(10_000);
  expect(state.entries).toHaveLength(4);
  expect(ofKind('refund', state)).toMatchObject([
    { playerId: loser.playerId, amountCents: 2500, status: 'Succeeded' },
  ]);
  await expect(cup.enter([loser])).rejects.toMatchObject(
    refusal('failed-precondition', 'tournament-full'),
  );
});

test('withdrawing and cancelling refund each paid fee once', async () => {
  const cup = await hostTournament(portal, { entryFee: '10' });
  const { tournamentId } = cup;
  await expect(cup.enter([ana], '4242424242424242')).rejects.toMatchObject(
    refusal('invalid-argument', 'unknown-payment-method'),
  );
  await cup.enter([ana], 'test-card-declined');
  expect(await cup.settled()).toMatchObject({
    entries: [],
    payments: [{ problem: 'card-declined' }],
  });

  const entryIds = [await cup.payIn([ana]), await cup.payIn([ben]), await cup.payIn([cal])];
  await cup.payIn([dee], 'test-card-closing');
  await ana.call('changeEntry', { tournamentId, entryId: entryIds[0], action: 'withdraw' });
  await cup.post('withdraw', { entryId: entryIds[1] });
  expect((await cup.settled()).tournament.prizeCents).toBe(2000);
  await cup.post('cancel');
  expect(await cup.post('cancel')).toMatchObject({ status: 200 });

  const state = await cup.settled();
  expect(
    ofKind('refund', state)
      .map(({ playerId }) => playerId)
      .sort(),
  ).toEqual([ana, ben, cal, dee].map(({ playerId }) => playerId).sort());
  // The refund that bounced waits in its captain's Wallet.
  expect(state.payouts).toMatchObject([
    { playerId: dee.playerId, source: 'refund', amountCents: 1000, status: 'Available' },
  ]);
});

test('three winners share 10000 cents, and a double tap pays one of them once', async () => {
  const winners = players.slice(0, 3);
  const cup = await wonTournament(portal, { winners, losers: players.slice(3), entryFee: '50' });
  const prizes = await Promise.all(winners.map((one) => stored(`payouts/${prizeIdOf(cup, one)}`)));
  expect(prizes.map(({ amountCents }) => amountCents)).toEqual([3334, 3333, 3333]);

  const payoutId = prizeIdOf(cup, ana);
  for (const [player, methodId, reason] of [
    [ben, 'test-debit', 'not-your-prize'],
    [ana, null, 'payout-account-needed'],
    [ana, 'test-credit', 'card-ineligible'],
  ]) {
    await expect(player.call('claimPrize', { payoutId, methodId })).rejects.toMatchObject({
      details: { reason },
    });
  }

  allowTestMoneyHere();
  await Promise.all(
    [1, 2].map(() => callAs(ana, claimPrize, { payoutId, methodId: 'test-debit' })),
  );
  await payoutBecomes(payoutId, { status: 'Paid', externalRef: expect.any(String) });
  await ana.call('claimPrize', { payoutId });
  expect(ofKind('payout', await cup.view())).toMatchObject([{ amountCents: 3334 }]);
});

test('a payout that fails after it was paid returns to Available, or is forfeited with its player', async () => {
  const winner = await newPlayer();
  const cup = await wonTournament(portal, { winners: [winner], losers: [ben], entryFee: '5' });
  const payoutId = prizeIdOf(cup, winner);
  await winner.call('claimPrize', { payoutId, methodId: 'test-bank-closed' });
  await payoutBecomes(payoutId, { status: 'Available', problem: 'account-closed' });
  await winner.call('claimPrize', { payoutId, methodId: 'test-debit' });
  await payoutBecomes(payoutId, { status: 'Paid', problem: null });

  await erasePlayer(winner.playerId);
  await eraseTournaments(winner.playerId);
  expect(await stored(`payoutAccounts/${winner.playerId}`)).toBeNull();
  await receivePaymentEvent({ key: `payout_${payoutId}_2`, status: 'Failed', externalRef: 'late' });
  await payoutBecomes(payoutId, { status: 'Forfeited' });
});

test('deleting an account waits for its tournaments and its money', async () => {
  const [winner, teammate] = await newPlayers(2);
  const obstacleFor = ({ playerId }, forfeitPrizes) =>
    transact((transaction) => requireSettled(transaction, playerId, { forfeitPrizes })).catch(
      ({ details }) => details.reason,
    );

  const open = await hostTournament(portal, { mode: '2v2', entryFee: '5' });
  const entryId = await open.payIn([winner, teammate]);
  expect(await obstacleFor(teammate, true)).toBe('entered-in-tournament');
  expect(await obstacleFor(host, true)).toBe('hosting-tournament');
  await open.post('cancel');
  await open.settled();
  const refund = doc('payments', `refund_${entryId}`);
  await refund.update({ status: 'Pending' });
  expect(await obstacleFor(winner, true)).toBe('payout-processing');
  await refund.update({ status: 'Succeeded' });

  const cup = await wonTournament(portal, {
    winners: [winner, teammate],
    losers: [ana, ben],
    entryFee: '5',
  });
  // Set by hand, since a real claim could be paid before the check. The audit notices that too.
  const prize = doc('payouts', prizeIdOf(cup, winner));
  await prize.update({ status: 'Processing' });
  expect(await obstacleFor(winner, true)).toBe('payout-processing');
  expect(await auditMoney()).toContainEqual(expect.objectContaining({ id: prize.id, actual: 0 }));
  await prize.update({ status: 'Available' });

  expect(await obstacleFor(teammate, false)).toBe('prizes-available');
  expect(await obstacleFor(teammate, true)).toBeUndefined();

  await eraseTournaments(teammate.playerId);
  await payoutBecomes(prizeIdOf(cup, teammate), { status: 'Forfeited' });
});
