import { createHash } from 'node:crypto';
import { nameIdentity } from '../domain/names.js';
import { doc } from '../lib/firestore.js';

export const accountRef = (authId) => doc('accounts', authId);
export const deletionRef = (authId) => doc('deletions', authId);
export const playerRef = (playerId) => doc('players', playerId);
export const modeRatingRef = (playerId, mode) => doc('modeRatings', `${playerId}_${mode}`);
export const followRef = (followerId, followeeId) => doc('follows', `${followerId}_${followeeId}`);
export const blockRef = (blockerId, blockedId) => doc('blocks', `${blockerId}_${blockedId}`);
export const settingsRef = (playerId) => doc('settings', playerId);

// Hashed, since a name may hold characters that a document id can't.
export const nameRef = (displayName) =>
  doc('names', createHash('sha256').update(nameIdentity(displayName)).digest('hex'));
