import { logger } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { pagesOf } from './firestore.js';

export const SWEPT_AT_ONCE = 25;

/**
 * A scheduled function that has `handle` deal with each snapshot in the query from `findDue`. Both
 * judge by the moment the run began. One that fails is logged and left to the next run, as are those
 * that a run has no time for.
 */
export const sweep = (schedule, findDue, handle) =>
  onSchedule({ schedule, timeoutSeconds: 540 }, async () => {
    const now = Date.now();
    const attempt = (due) => handle(due, now).catch((error) => logger.error(due.ref.path, error));
    for await (const page of pagesOf(findDue(now), SWEPT_AT_ONCE)) {
      await Promise.all(page.map(attempt));
    }
  });
