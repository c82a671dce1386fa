import { openTestMoney } from './testMoney.js';

/**
 * The payment service, or the refusal `payments-unavailable` where there is none.
 *
 * - `listMethods(playerId)` → `{ isTestMoney, paying, receiving }`, lists of `{ id, kind, label }`.
 *   An id is the service's token: no card or bank number passes through this server.
 * - `onboard({ key, playerId, methodId })` → `{ externalRef, kind, label }` for a bank account or an
 *   eligible debit card, or the refusal `card-ineligible`.
 * - `charge`, `refund` and `payout` each take a payment, whose `id` is its idempotency key, and resolve
 *   once it is accepted. Its result comes later, as an event for `receivePaymentEvent`.
 */
export const paymentService = openTestMoney;

export const requirePayments = () => void paymentService();
