import { collection, deleteAll } from '../lib/firestore.js';
import { settingsRef } from '../players/refs.js';

export async function eraseNotifications(playerId) {
  await deleteAll(collection('notifications').where('playerId', '==', playerId));
  await settingsRef(playerId).delete();
}
