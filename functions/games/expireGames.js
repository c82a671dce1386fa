import { FieldValue } from 'firebase-admin/firestore';
import { ANSWER_WITHIN, REMIND_WITH_LEFT } from '../domain/games.js';
import { collection } from '../lib/firestore.js';
import { sweep } from '../lib/sweep.js';
import { remindOpponents } from './announce.js';
import { EXPIRED, isOverdue } from './outcomes.js';
import { gameOf } from './refs.js';
import { closeIfPending } from './settle.js';

const inLastDayOrLate = (now) =>
  collection('games')
    .where('status', '==', 'Pending')
    .where('createdAt', '<=', new Date(now - ANSWER_WITHIN + REMIND_WITH_LEFT))
    .orderBy('createdAt');

async function expireOrRemind(snapshot, now) {
  const game = gameOf(snapshot);
  if (isOverdue(game, now)) {
    await closeIfPending(game.id, EXPIRED);
  } else if (!game.remindedAt) {
    await remindOpponents(game);
    await snapshot.ref.update({ remindedAt: FieldValue.serverTimestamp() });
  }
}

export const expireGames = sweep('every 15 minutes', inLastDayOrLate, expireOrRemind);
