import { admit } from './entries.js';
import { newPayout, newRefund } from './payments.js';
import { hasRoom } from './tournaments.js';

// Events repeat and overtake each other. The outcome that leaves the money with us is the last word,
// so every order of a payment's events ends in the same place.
const FINAL_STATUS = { charge: 'Succeeded', refund: 'Failed', payout: 'Failed' };

const walletPush = (type, { playerId, tournamentName }) => ({
  type: `wallet:push.${type}`,
  to: [playerId],
  link: '/wallet',
  params: { name: tournamentName },
});

const returnedToWallet = (payout, { problem }, isPlayerDeleted) => ({
  ...payout,
  status: isPlayerDeleted ? 'Forfeited' : 'Available',
  problem,
  externalRef: null,
});

function afterCharge(state, charge) {
  const { tournament, entries } = state;
  const entry = entries.find(({ id }) => id === charge.entryId);
  const removedEntries = entry ? [entry] : [];
  if (charge.status === 'Failed') {
    return { removedEntries, pushes: [walletPush('chargeFailed', charge)] };
  }
  if (entry && hasRoom(tournament)) return admit(state, entry);

  const refund = newRefund(tournament, { id: charge.entryId, captainId: charge.playerId });
  return {
    removedEntries,
    payments: [{ ...charge, problem: 'no-place' }, refund],
    pushes: [walletPush('noPlace', charge)],
  };
}

function afterRefund({ tournament, isPlayerDeleted }, refund) {
  if (refund.status === 'Succeeded') return {};
  const payout = newPayout(tournament, { ...refund, source: 'refund' });
  return {
    payouts: [returnedToWallet(payout, refund, isPlayerDeleted)],
    pushes: [walletPush('refundFailed', refund)],
  };
}

const afterPayout = ({ payout, isPlayerDeleted }, payment) =>
  payment.status === 'Succeeded'
    ? {
        payouts: [{ ...payout, status: 'Paid', externalRef: payment.externalRef }],
        pushes: [walletPush('paid', payment)],
      }
    : {
        payouts: [returnedToWallet(payout, payment, isPlayerDeleted)],
        pushes: [walletPush('payoutFailed', payment)],
      };

const CONSEQUENCES = { charge: afterCharge, refund: afterRefund, payout: afterPayout };

/**
 * What the payment service's report changes. `state` is the `payment`, its `tournament` and that
 * one's `entries`, its `payout` if it pays one, and `isPlayerDeleted`.
 */
export function applyPaymentEvent(state, { status, problem = null, externalRef }) {
  const { kind, status: known } = state.payment;
  if (known === status || known === FINAL_STATUS[kind]) return {};

  const payment = { ...state.payment, status, problem, externalRef };
  return { payments: [payment], ...CONSEQUENCES[kind](state, payment) };
}
