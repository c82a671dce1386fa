import { claim } from '../domain/payments.js';
import { playerCall } from '../lib/callable.js';
import { dataOf, doc } from '../lib/firestore.js';
import { denied } from '../lib/refusals.js';
import { id } from '../lib/schemas.js';
import { commit, requireLivePlayer } from '../tournaments/records.js';
import { requireMethod } from './methods.js';
import { paymentService, requirePayments } from './PaymentService.js';

async function onboard(playerId, methodId) {
  await requireMethod(playerId, 'receiving', methodId);
  return paymentService().onboard({ key: `onboard_${playerId}_${methodId}`, playerId, methodId });
}

/** Starts a payout. `methodId` says where to, and is remembered for later claims. */
export const claimPrize = playerCall(
  { payoutId: id, methodId: id.nullish() },
  async ({ payoutId, methodId }, { playerId }) => {
    requirePayments();
    const newAccount = methodId && (await onboard(playerId, methodId));

    await commit(async (transaction) => {
      await requireLivePlayer(transaction, playerId);
      const [payout, account] = await transaction.getAll(
        doc('payouts', payoutId),
        doc('payoutAccounts', playerId),
      );
      if (payout.get('playerId') !== playerId) throw denied('not-your-prize');

      const changes = claim(dataOf(payout), newAccount ?? account.data());
      if (newAccount) transaction.set(account.ref, newAccount);
      return changes;
    });
    return { payoutId };
  },
);
