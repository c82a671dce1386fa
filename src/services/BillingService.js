import { PLANS } from '@basketball/functions/domain/pro.js';
import { randomUUID } from 'expo-crypto';
import { call } from '../lib/call.js';
import { readDoc } from '../lib/firestore.js';
import { myId } from '../lib/session.js';

const latestReceipts = new Map();

/**
 * Subscriptions, behind the app's own interface. `purchase`, `restore` and `getStatus` resolve to
 * `{ isPro, expiresAt }`. This local version charges nothing and keeps its receipts in memory. Only
 * the server turns a receipt into Pro.
 */
export const BillingService = {
  getPlans: async () => PLANS,

  async purchase(planId) {
    latestReceipts.set(myId(), `local:${planId}:${Date.now()}:${randomUUID()}`);
    return BillingService.restore();
  },

  async restore() {
    const receipt = latestReceipts.get(myId());
    return receipt ? call('redeemReceipt', { receipt }) : BillingService.getStatus();
  },

  async getStatus() {
    const { isPro, proExpiresAt } = await readDoc(['players', myId()]);
    return { isPro, expiresAt: proExpiresAt };
  },
};
