import { collection, deleteAll } from '../lib/firestore.js';

/** Frees a player's receipts, so that they can be restored on a new account. */
export const erasePurchases = (playerId) =>
  deleteAll(collection('purchases').where('playerId', '==', playerId));
