export { lapsePro } from './lapsePro.js';
export { redeemReceipt } from './redeemReceipt.js';
