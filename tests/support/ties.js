import { randomInt } from 'node:crypto';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { stored } from './backend.js';

/** A word that no other test's names come near. */
export const rareWord = () =>
  `Q${Array.from({ length: 7 }, () => String.fromCharCode(97 + randomInt(26))).join('')}`;

const tieDoc = (path, from, to) => doc(from.db, path, `${from.playerId}_${to.playerId}`);

export const follow = (follower, followee) =>
  setDoc(tieDoc('follows', follower, followee), {
    followerId: follower.playerId,
    followeeId: followee.playerId,
    createdAt: serverTimestamp(),
  });

export const unfollow = (follower, followee) => deleteDoc(tieDoc('follows', follower, followee));
export const unblock = (blocker, blocked) => deleteDoc(tieDoc('blocks', blocker, blocked));

/** The names in one of a player's lists of known people, in alphabetical order. */
export async function namesKnown({ playerId }, kind) {
  const list = await stored(`knownPeople/${playerId}_${kind}`);
  return Object.values(list?.people ?? {})
    .map(({ displayName }) => displayName)
    .sort();
}
