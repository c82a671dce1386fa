import { DateTime } from 'luxon';
import { PLANS } from '../domain/pro.js';
import { isEmulated } from '../lib/environment.js';
import { invalid, notNow } from '../lib/refusals.js';

const LOCAL_RECEIPT = /^local:(?<planId>\w+):(?<boughtAt>\d{1,13}):(?<transactionId>[\da-f-]{36})$/;

/**
 * Resolves to what a store's receipt bought: `{ transactionId, expiresAt }`. Anyone can write a
 * local receipt, so only the emulator believes one.
 */
export async function verifyReceipt(receipt) {
  if (!isEmulated()) throw notNow('purchases-unavailable');

  const { planId, boughtAt, transactionId } = LOCAL_RECEIPT.exec(receipt)?.groups ?? {};
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw invalid('invalid-receipt');

  const start = DateTime.fromMillis(Number(boughtAt), { zone: 'utc' });
  return { transactionId, expiresAt: start.plus({ months: plan.months }).toMillis() };
}
