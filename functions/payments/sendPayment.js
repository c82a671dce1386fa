import { dataOf } from '../lib/firestore.js';
import { whenCreated } from '../lib/triggers.js';
import { paymentService } from './PaymentService.js';

/**
 * A payment is written in the transaction that makes it due, and goes to the service from here. So a
 * crash can't lose one, and its idempotency key makes a second delivery harmless.
 */
export const sendPayment = whenCreated('payments/{paymentId}', async ({ data }) => {
  const payment = dataOf(await data.ref.get());
  if (payment.status === 'Pending') await paymentService()[payment.kind](payment);
});
