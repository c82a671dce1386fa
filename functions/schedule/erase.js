import { collection, deleteAll } from '../lib/firestore.js';

export async function eraseSchedule(playerId) {
  // The series go first, so that a late trigger finds nothing to make occurrences from.
  for (const name of ['recurringSeries', 'occurrences']) {
    await deleteAll(collection(name).where('hostId', '==', playerId));
  }
}
