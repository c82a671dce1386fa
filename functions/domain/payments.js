// A payment is one attempt to move money. Its id is its idempotency key, and comes from what it pays
// for, so that nothing can be charged, refunded or paid out twice.
import { Refusal } from './refusal.js';

export const chargeIdOf = (entryId) => `charge_${entryId}`;

const attempt = (kind, id, { playerId, tournamentId, tournamentName, amountCents }) => ({
  id,
  kind,
  playerId,
  tournamentId,
  tournamentName,
  amountCents,
  status: 'Pending',
  problem: null,
  externalRef: null,
});

const feeOf = (tournament, entry) => ({
  playerId: entry.captainId,
  tournamentId: tournament.id,
  tournamentName: tournament.name,
  amountCents: tournament.entryFeeCents,
});

export const newCharge = (tournament, entry, methodId) => ({
  ...attempt('charge', chargeIdOf(entry.id), feeOf(tournament, entry)),
  entryId: entry.id,
  methodId,
});

export const newRefund = (tournament, entry) => ({
  ...attempt('refund', `refund_${entry.id}`, feeOf(tournament, entry)),
  chargeId: chargeIdOf(entry.id),
});

/** Money that waits in a player's Wallet. Its `source` is `prize`, or `refund` where one bounced. */
export const newPayout = (tournament, { id, source, playerId, amountCents }) => ({
  id,
  source,
  playerId,
  tournamentId: tournament.id,
  tournamentName: tournament.name,
  amountCents,
  status: 'Available',
  attempts: 0,
  problem: null,
  externalRef: null,
});

/** Starts paying an Available payout. A second claim changes nothing. */
export function claim(payout, account) {
  if (payout.status !== 'Available') return {};
  if (!account) throw new Refusal('notNow', 'payout-account-needed');

  const attempts = payout.attempts + 1;
  const payment = attempt('payout', `payout_${payout.id}_${attempts}`, payout);
  return {
    payouts: [{ ...payout, status: 'Processing', attempts, problem: null }],
    payments: [{ ...payment, payoutId: payout.id, accountRef: account.externalRef }],
  };
}

export const forfeit = (payout) =>
  payout.status === 'Available' ? { payouts: [{ ...payout, status: 'Forfeited' }] } : {};
