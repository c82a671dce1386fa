import { FieldValue } from 'firebase-admin/firestore';
import { dataOf, doc, transact } from '../lib/firestore.js';
import { whenWritten } from '../lib/triggers.js';
import { followRef, playerRef } from '../players/refs.js';
import { addToList, readList, removeFromList } from '../search/knownLists.js';

/**
 * Brings both counts into line with whether the follow exists now. A mark in countedFollows changes
 * with them, so no event counts twice, and the app can tell whether a count includes its own tap.
 */
const settleFollow = (followId) =>
  transact(async (transaction) => {
    const [followerId, followeeId] = followId.split('_');
    const markRef = doc('countedFollows', followId);
    const read = await transaction.getAll(
      followRef(followerId, followeeId),
      markRef,
      playerRef(followerId),
      playerRef(followeeId),
    );
    const [follow, mark, follower, followee] = read.map(dataOf);
    const counts = Boolean(follow && follower && followee);
    if (counts === Boolean(mark)) return;

    if (counts) transaction.create(markRef, {});
    else transaction.delete(markRef);
    const step = FieldValue.increment(counts ? 1 : -1);
    if (followee) transaction.update(playerRef(followeeId), { followerCount: step });
    if (!follower) return;
    transaction.update(playerRef(followerId), { followingCount: step });

    const list = await readList(followerId, 'followed');
    if (counts) addToList(transaction, list, [followee], Date.now());
    else removeFromList(transaction, list, [followeeId]);
  });

export const countFollow = whenWritten('follows/{followId}', ({ params }) =>
  settleFollow(params.followId),
);
