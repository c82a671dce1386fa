import { setTimeout as sleep } from 'node:timers/promises';
import { sidesOf } from '../../../functions/domain/bracket.js';
import { chargeIdOf } from '../../../functions/domain/payments.js';
import { auditMoney } from '../../../functions/payments/audit.js';
import { stored } from '../../../tests/support/backend.js';
import { hostTournament } from '../../../tests/support/tournaments.js';
import { differ, differInIds, storedIn } from '../differences.js';

const CARDS = [
  ...Array(6).fill('test-card'),
  'test-card-closing',
  'test-card-declined',
  'test-card-slow',
];
const ACCOUNTS = ['test-debit', 'test-debit', 'test-bank-closed'];
const NOT_OPEN = ['tournament-live', 'tournament-completed', 'tournament-cancelled'];

const paymentPaths = (paymentId) => [`payments/${paymentId}`, `testTransfers/${paymentId}`];

// The app sends these once. Here the outbox stands for a player who taps again until it works.
export const requests = {
  entry: {
    send: (client, entry) => client.call('enterTournament', entry),
    writes: ({ reply }) => paymentPaths(chargeIdOf(reply.entryId)),
    refusals: [...NOT_OPEN, 'tournament-full', 'already-entered'],
  },
  withdrawal: {
    send: (client, entry) => client.call('changeEntry', { ...entry, action: 'withdraw' }),
    writes: ({ entryId }) => paymentPaths(`refund_${entryId}`),
    refusals: [...NOT_OPEN, 'no-entry'],
  },
  claim: {
    send: (client, claim) => client.call('claimPrize', claim),
    writes: ({ payoutId }) => paymentPaths(`payout_${payoutId}_1`),
  },
};

// An odd fee, so that a prize doesn't always divide.
const openCup = (league) =>
  (league.cup ??= hostTournament(league.portal, { mode: '2v2', entryFee: '10.01' }));

function enterTeam({ send }, { tournamentId }, [captain, teammate], methodId) {
  const entry = { tournamentId, teammateIds: [teammate.playerId], methodId };
  return send(captain.playerId, 'entry', tournamentId, entry);
}

async function enterCup(step) {
  const cup = await openCup(step.league);
  const { reply } = await enterTeam(step, cup, step.cast, step.pick(CARDS));
  if (!reply || step.pick([true, true, false])) return;
  const { tournamentId } = cup;
  await step.send(step.cast[0].playerId, 'withdrawal', tournamentId, { tournamentId, ...reply });
}

async function settled(cup) {
  const records = await cup.view();
  const isWaiting = records.payments.some(({ status }) => status === 'Pending');
  return isWaiting ? sleep(500, cup).then(settled) : records;
}

async function playOut({ league, pick }, cup) {
  const isDue = (match) => sidesOf(match).every(Boolean) && !match.winnerEntryId;
  for (let match; (match = (await cup.view()).matches.find(isDue));) {
    const result = { scoreA: '15', scoreB: pick(['11', '21']), confirmed: true };
    await cup.post('score', { matchId: match.id, sides: sidesOf(match), ...result });
  }
  for (const { gameId } of (await cup.view()).matches.filter((match) => match.gameId)) {
    await league.note(`games/${gameId}`);
    const game = await stored(`games/${gameId}`);
    league.tournamentGames.push(game);
    league.openGames.push(game);
  }
}

/** Two last teams enter, the host plays the cup out or cancels it, and every claim is made twice. */
async function finishCup(step) {
  const { league, cast, pick, send } = step;
  const opening = openCup(league);
  league.cup = null;
  const cup = await opening;
  await Promise.all([0, 2].map((seat) => enterTeam(step, cup, cast.slice(seat), 'test-card')));
  await settled(cup);

  const isStarted = pick([true, true, true, false]) && (await cup.post('start')).status === 200;
  await (isStarted ? playOut(step, cup) : cup.post('cancel'));
  const claimTwice = ({ id: payoutId, playerId }) =>
    ['first tap', 'second tap'].map((lane) =>
      send(playerId, 'claim', lane, { payoutId, methodId: pick(ACCOUNTS) }),
    );
  await Promise.all((await settled(cup)).payouts.flatMap(claimTwice));
  for (const { id } of (await cup.view()).payments) {
    await Promise.all(paymentPaths(id).map(league.note));
  }
}

export const operations = {
  enterCup: { weight: 4, run: enterCup },
  finishCup: { weight: 1, run: finishCup },
};

/** Whoever was charged has either a place or a refund, and whoever wasn't has neither. */
function checkEntry(entryId, entries, payments) {
  const charge = payments.get(chargeIdOf(entryId));
  const returns = Number(entries.has(entryId)) + Number(payments.has(`refund_${entryId}`));
  const expected = { Succeeded: 1, Failed: 0 }[charge?.status];
  return differ(`tournamentEntries/${entryId} places and refunds`, returns, expected);
}

export async function checkMoney(league) {
  const [entries, payments, payouts, transfers] = await Promise.all(
    ['tournamentEntries', 'payments', 'payouts', 'testTransfers'].map(storedIn),
  );
  return [
    ...differInIds('transfers', transfers, payments.keys()),
    ...[...transfers.values()].flatMap(({ id, amountCents, events }) =>
      differ(
        `payments/${id}`,
        [payments.get(id)?.amountCents, payments.get(id)?.status],
        [amountCents, events.at(-1).status],
      ),
    ),
    ...league
      .acknowledged('entry')
      .flatMap(({ reply }) => checkEntry(reply.entryId, entries, payments)),
    ...league
      .acknowledged('withdrawal')
      .flatMap(({ entryId }) => differ(`entry ${entryId} is in`, entries.has(entryId), false)),
    ...league
      .acknowledged('claim')
      .flatMap(({ payoutId }) =>
        differ(`payouts/${payoutId} was tried`, payouts.get(payoutId).attempts > 0, true),
      ),
    ...(await auditMoney()).flatMap(({ id, what, actual, expected }) =>
      differ(`${id} ${what}`, actual, expected),
    ),
  ];
}
