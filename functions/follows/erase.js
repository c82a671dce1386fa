import { collection, deleteAll } from '../lib/firestore.js';
import { refreshListings } from '../search/knownLists.js';

const FIELDS_NAMING_A_PLAYER = [
  ['follows', 'followerId'],
  ['follows', 'followeeId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['knownPeople', 'ownerId'],
];

/** Removes a deleted player's ties, both ways. Each follow's trigger lowers the other's count. */
export async function eraseFollows(playerId) {
  for (const [path, field] of FIELDS_NAMING_A_PLAYER) {
    await deleteAll(collection(path).where(field, '==', playerId).select());
  }
  await refreshListings(playerId);
}
