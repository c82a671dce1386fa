import { isEmulated } from '../lib/environment.js';
import { createOnce, doc } from '../lib/firestore.js';
import { invalid, notNow } from '../lib/refusals.js';

const succeeds = (delayMs) => ({ delayMs, status: 'Succeeded', problem: null });
const fails = (delayMs, problem) => ({ delayMs, status: 'Failed', problem });

// Each test method lists the events that it reports, in order, for each kind of payment.
const METHODS = {
  paying: {
    'test-card': { label: 'Test card', charge: [succeeds(0)], refund: [succeeds(0)] },
    'test-card-slow': {
      label: 'Slow test card',
      charge: [succeeds(3000), succeeds(500)],
      refund: [succeeds(3000), succeeds(500)],
    },
    'test-card-closing': {
      label: 'Test card that bounces refunds',
      charge: [succeeds(0)],
      refund: [fails(0, 'card-closed')],
    },
    'test-card-declined': { label: 'Test card that declines', charge: [fails(0, 'card-declined')] },
  },
  receiving: {
    'test-bank': { kind: 'bank', label: 'Test bank account', payout: [succeeds(4000)] },
    'test-debit': { label: 'Test debit card', payout: [succeeds(1000), succeeds(0)] },
    'test-bank-closed': {
      kind: 'bank',
      label: 'Closed test bank account',
      payout: [succeeds(500), fails(1000, 'account-closed')],
    },
    'test-credit': { label: 'Test credit card' },
  },
};

const describe = ([id, { kind = 'card', label }]) => ({ id, kind, label });
const transferRef = (key) => doc('testTransfers', key);

/** One transfer for each key, however often it is asked for. */
const accept = ({ id, kind, amountCents }, use, methodId) =>
  createOnce(transferRef(id), {
    kind,
    amountCents,
    methodId,
    events: METHODS[use][methodId][kind],
  });

const testMoney = {
  listMethods: async () => ({
    isTestMoney: true,
    paying: Object.entries(METHODS.paying).map(describe),
    receiving: Object.entries(METHODS.receiving).map(describe),
  }),

  async onboard({ methodId }) {
    const method = METHODS.receiving[methodId];
    if (!method.payout) throw invalid('card-ineligible', { field: 'methodId' });
    const { id, ...account } = describe([methodId, method]);
    return { ...account, externalRef: id };
  },

  charge: (payment) => accept(payment, 'paying', payment.methodId),

  async refund(payment) {
    const charge = await transferRef(payment.chargeId).get();
    await accept(payment, 'paying', charge.get('methodId'));
  },

  payout: (payment) => accept(payment, 'receiving', payment.accountRef),
};

/** The local PaymentService. It moves no real money, so it exists only under the emulator. */
export function openTestMoney() {
  if (!isEmulated()) throw notNow('payments-unavailable');
  return testMoney;
}
