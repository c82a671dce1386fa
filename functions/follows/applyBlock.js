import { RELATIONS } from '../domain/search/known.js';
import { dataOf, transact } from '../lib/firestore.js';
import { whenWritten } from '../lib/triggers.js';
import { blockRef, followRef, playerRef } from '../players/refs.js';
import { addToList, readList, removeFromList } from '../search/knownLists.js';

/** A blocked player stops following the blocker, who also leaves the people that they know. */
function cutOff(transaction, blockedId, blockerId) {
  transaction.delete(followRef(blockedId, blockerId));
  for (const kind of RELATIONS)
    removeFromList(transaction, { ownerId: blockedId, kind }, [blockerId]);
}

export const applyBlock = whenWritten('blocks/{blockId}', ({ params }) =>
  transact(async (transaction) => {
    const [blockerId, blockedId] = params.blockId.split('_');
    const read = await transaction.getAll(
      blockRef(blockerId, blockedId),
      playerRef(blockerId),
      playerRef(blockedId),
    );
    const [block, blocker, blocked] = read.map(dataOf);
    if (!blocker || !blocked) return;

    const list = await readList(blockerId, 'blocked');
    if (!block) return removeFromList(transaction, list, [blockedId]);
    addToList(transaction, list, [blocked], Date.now());
    cutOff(transaction, blockedId, blockerId);
  }),
);
