export { claimPrize } from './claimPrize.js';
export { getPaymentMethods } from './methods.js';
export { sendPayment } from './sendPayment.js';
export { testMoney } from './testMoneyEvents.js';
