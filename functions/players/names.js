import { taken } from '../lib/refusals.js';
import { nameRef } from './refs.js';

export async function requireFreeName(transaction, displayName, playerId) {
  const reservation = await transaction.get(nameRef(displayName));
  if (reservation.exists && reservation.get('playerId') !== playerId) {
    throw taken('name-taken', { field: 'displayName' });
  }
}
