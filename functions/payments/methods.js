import { playerCall } from '../lib/callable.js';
import { invalid } from '../lib/refusals.js';
import { paymentService } from './PaymentService.js';

export const getPaymentMethods = playerCall({}, (_input, { playerId }) =>
  paymentService().listMethods(playerId),
);

/** Only a token that the service offered is stored. `use` is `paying` or `receiving`. */
export async function requireMethod(playerId, use, methodId) {
  const offered = (await paymentService().listMethods(playerId))[use];
  if (!offered.some(({ id }) => id === methodId)) {
    throw invalid('unknown-payment-method', { field: 'methodId' });
  }
}
