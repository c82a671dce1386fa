import { z } from 'zod';
import { playerCall } from '../lib/callable.js';
import { doc, transact } from '../lib/firestore.js';
import { denied, taken } from '../lib/refusals.js';
import { playerRef } from '../players/refs.js';
import { verifyReceipt } from './receiptVerifier.js';

const MAX_RECEIPT_LENGTH = 50_000;

/** Grants what a receipt bought. Handing it in again changes nothing, and it serves one player. */
export const redeemReceipt = playerCall(
  { receipt: z.string().max(MAX_RECEIPT_LENGTH) },
  async ({ receipt }, { playerId }) => {
    const bought = await verifyReceipt(receipt);

    return transact(async (transaction) => {
      const [player, purchase] = await transaction.getAll(
        playerRef(playerId),
        doc('purchases', bought.transactionId),
      );
      if (!player.exists) throw denied('no-profile');
      if (purchase.exists && purchase.get('playerId') !== playerId) throw taken('receipt-in-use');

      const expiresAt = Math.max(bought.expiresAt, player.get('proExpiresAt')?.toMillis() ?? 0);
      const isPro = expiresAt > Date.now();
      transaction.set(purchase.ref, { playerId });
      transaction.update(player.ref, { isPro, proExpiresAt: new Date(expiresAt) });
      return { isPro, expiresAt };
    });
  },
);
