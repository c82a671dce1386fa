import { pairId } from '../domain/pairs.js';
import { collection, doc } from '../lib/firestore.js';

export const changeRef = ({ gameId, playerId }) => doc('ratingChanges', `${gameId}_${playerId}`);
export const pairRef = (playerIds) => doc('pairRecords', pairId(playerIds));
export const historyRef = ({ playerId, mode, page }) =>
  doc('ratingHistory', `${playerId}_${mode}_${page}`);

export const changesOfGame = (gameId) => collection('ratingChanges').where('gameId', '==', gameId);

export const pairsOf = (playerId) =>
  collection('pairRecords').where('playerIds', 'array-contains', playerId);

/** A player's documents in `ratingChanges` or `ratingHistory`. */
export const ownedBy = (playerId, path) => collection(path).where('playerId', '==', playerId);
