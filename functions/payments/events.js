import { applyPaymentEvent } from '../domain/paymentEvents.js';
import { dataOf, doc } from '../lib/firestore.js';
import { notFound } from '../lib/refusals.js';
import { playerRef } from '../players/refs.js';
import { commit, readTournament } from '../tournaments/records.js';

/**
 * Takes the payment service's report, `{ key, status, problem, externalRef }`, in any order and any
 * number of times. It trusts its caller, so no callable or open route may lead here.
 */
export const receivePaymentEvent = (event) =>
  commit(async (transaction) => {
    const read = async (ref) => dataOf(await transaction.get(ref));
    const payment = await read(doc('payments', event.key));
    if (!payment) throw notFound('no-payment');

    const state = {
      ...(await readTournament(transaction, payment.tournamentId, 'entries')),
      payment,
      payout: payment.payoutId && (await read(doc('payouts', payment.payoutId))),
      isPlayerDeleted: !(await read(playerRef(payment.playerId))),
    };
    return applyPaymentEvent(state, event);
  });
