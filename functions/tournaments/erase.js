import { forfeit } from '../domain/payments.js';
import { UNFINISHED } from '../domain/tournaments.js';
import { collection, dataOf, doc, pagesOf } from '../lib/firestore.js';
import { notNow } from '../lib/refusals.js';
import { commit, hostedBy } from './records.js';

const payoutsOf = (playerId, status) =>
  collection('payouts').where('playerId', '==', playerId).where('status', '==', status);

// A refund that bounces comes back to the Wallet, which must still be there.
const pendingPaymentsOf = (playerId) =>
  collection('payments').where('playerId', '==', playerId).where('status', '==', 'Pending');

const enteredBy = (playerId) =>
  collection('tournaments')
    .where('playerIds', 'array-contains', playerId)
    .where('status', 'in', UNFINISHED);

const unpaidEntriesOf = (playerId) =>
  collection('tournamentEntries')
    .where('playerIds', 'array-contains', playerId)
    .where('paid', '==', false);

/** Refuses while a tournament or money still needs the player. It only reads. */
export async function requireSettled(transaction, playerId, { forfeitPrizes }) {
  // Prizes come last, so that nobody agrees to forfeit one and is then refused anyway.
  const obstacles = [
    ['hosting-tournament', hostedBy(playerId, UNFINISHED)],
    ['entered-in-tournament', enteredBy(playerId)],
    ['entered-in-tournament', unpaidEntriesOf(playerId)],
    ['payout-processing', payoutsOf(playerId, 'Processing')],
    ['payout-processing', pendingPaymentsOf(playerId)],
    ...(forfeitPrizes ? [] : [['prizes-available', payoutsOf(playerId, 'Available')]]),
  ];
  for (const [reason, query] of obstacles) {
    if (!(await transaction.get(query.limit(1))).empty) throw notNow(reason);
  }
}

/** Forfeits a deleted player's prizes. Brackets and the record of payments keep their bare id. */
export async function eraseTournaments(playerId) {
  for await (const page of pagesOf(payoutsOf(playerId, 'Available'))) {
    for (const { ref } of page) {
      await commit(async (transaction) => forfeit(dataOf(await transaction.get(ref))));
    }
  }
  await doc('payoutAccounts', playerId).delete();
}
