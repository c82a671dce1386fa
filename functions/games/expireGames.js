import { FieldValue } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { ANSWER_WITHIN, REMIND_WITH_LEFT } from '../domain/games.js';
import { collection, pagesOf } from '../lib/firestore.js';
import { remindOpponents } from './announce.js';
import { EXPIRED, isOverdue } from './outcomes.js';
import { gameOf, gameRef } from './refs.js';
import { closeIfPending } from './settle.js';

export const GAMES_AT_ONCE = 25;

async function expireOrRemind(game) {
  if (isOverdue(game, Date.now())) {
    await closeIfPending(game.id, EXPIRED);
  } else if (!game.remindedAt) {
    await remindOpponents(game);
    await gameRef(game.id).update({ remindedAt: FieldValue.serverTimestamp() });
  }
}

/** Works from the oldest game on, so a run that times out leaves the rest to the next. */
export const expireGames = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  async () => {
    const inLastDayOrLate = collection('games')
      .where('status', '==', 'Pending')
      .where('createdAt', '<=', new Date(Date.now() - ANSWER_WITHIN + REMIND_WITH_LEFT))
      .orderBy('createdAt');
    for await (const page of pagesOf(inLastDayOrLate, GAMES_AT_ONCE)) {
      await Promise.all(page.map(gameOf).map(expireOrRemind));
    }
  },
);
