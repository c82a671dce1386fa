import { FieldValue } from 'firebase-admin/firestore';
import { MODES } from '../domain/modes.js';
import { db } from '../lib/admin.js';
import { collection, deleteAll, pagesOf } from '../lib/firestore.js';
import { modeRatingRef } from '../players/refs.js';
import { ownedBy, pairsOf } from '../stats/refs.js';
import { invalidated } from './outcomes.js';
import { closeIfPending } from './settle.js';
import { eraseStars } from './sportsmanship.js';

async function cancelPendingGames(playerId) {
  for (const team of ['teamA', 'teamB']) {
    const pending = collection('games')
      .where(team, 'array-contains', playerId)
      .where('status', '==', 'Pending');
    for await (const page of pagesOf(pending)) {
      await Promise.all(page.map(({ id }) => closeIfPending(id, invalidated('unknown-player'))));
    }
  }
}

async function eraseWords(playerId) {
  await deleteAll(db().collectionGroup('notes').where('authorId', '==', playerId));
  for await (const page of pagesOf(collection('games').where('disputedBy', '==', playerId))) {
    await Promise.all(page.map(({ ref }) => ref.update({ disputeReason: FieldValue.delete() })));
  }
}

/** Games keep the bare id, which no longer leads to anyone. Other players' ratings stand. */
export async function eraseGames(playerId) {
  await Promise.all(MODES.map((mode) => modeRatingRef(playerId, mode).delete()));
  await cancelPendingGames(playerId);
  await eraseWords(playerId);
  await deleteAll(ownedBy(playerId, 'ratingChanges'));
  await deleteAll(ownedBy(playerId, 'ratingHistory'));
  await deleteAll(pairsOf(playerId));
  await eraseStars(playerId);
}
