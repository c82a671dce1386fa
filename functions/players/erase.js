import { dataOf, transact } from '../lib/firestore.js';
import { reindex } from '../search/nameIndex.js';
import { nameRef, playerRef } from './refs.js';

/** Removes a profile together with its name's reservation and its place in the search index. */
export const erasePlayer = (playerId) =>
  transact(async (transaction) => {
    const player = dataOf(await transaction.get(playerRef(playerId)));
    if (!player) return;
    transaction.delete(playerRef(playerId));
    transaction.delete(nameRef(player.displayName));
    await reindex(transaction, { before: [player] });
  });
