import { totalCents } from './money.js';
import { UNFINISHED } from './tournaments.js';

const SENT = ['Processing', 'Paid'];

/** Where one tournament's records disagree about its money, as `{ id, what, expected, actual }`. */
export function moneyDifferences({ tournament, entries, payments, payouts }) {
  const moving = (kind) => payments.filter((one) => one.kind === kind && one.status !== 'Failed');
  const collected = totalCents(moving('charge').filter(({ status }) => status === 'Succeeded'));
  const pool = UNFINISHED.includes(tournament.status) ? tournament.prizeCents : 0;

  return [
    {
      id: tournament.id,
      what: 'cents in the pool, refunded or awarded',
      expected: collected,
      actual: pool + totalCents(moving('refund')) + totalCents(payouts),
    },
    {
      id: tournament.id,
      what: 'prizeCents',
      expected: entries.filter(({ paid }) => paid).length * tournament.entryFeeCents,
      actual: tournament.prizeCents,
    },
    ...payouts.map(({ id, status, amountCents }) => ({
      id,
      what: 'cents paid out',
      expected: SENT.includes(status) ? amountCents : 0,
      actual: totalCents(moving('payout').filter(({ payoutId }) => payoutId === id)),
    })),
  ].filter(({ expected, actual }) => expected !== actual);
}
