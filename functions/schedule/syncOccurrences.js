import { isDeepStrictEqual } from 'node:util';
import { Timestamp } from 'firebase-admin/firestore';
import { occurrencesOf } from '../domain/occurrences.js';
import { DAY } from '../domain/time.js';
import { collection, deleteAll, doc, transact } from '../lib/firestore.js';
import { whenWritten } from '../lib/triggers.js';

// A date that has passed in one zone can lie ahead in another for just over two days.
const LOOK_BACK = 3 * DAY;

const occurrencesIn = (seriesId) => collection('occurrences').where('seriesId', '==', seriesId);

/** The documents that a series should have from `editedAt` on, by id. */
function plan(series, editedAt) {
  const { hostId, title, court, mode, timeZone } = series.data();
  const shared = { seriesId: series.id, hostId, title, court, mode, timeZone };
  return new Map(
    occurrencesOf(series.data(), editedAt).map((occurrence) => [
      `${series.id}_${occurrence.date}`,
      { ...shared, ...occurrence, startsAt: Timestamp.fromMillis(occurrence.startsAt) },
    ]),
  );
}

async function replaceUpcoming(transaction, series) {
  // The time of the edit, so that a late or repeated delivery draws the line in the same place.
  const editedAt = series.updateTime.toMillis();
  const unwritten = plan(series, editedAt);
  const stored = await transaction.get(
    occurrencesIn(series.id).where('startsAt', '>', new Date(editedAt - LOOK_BACK)),
  );

  for (const occurrence of stored.docs) {
    const planned = unwritten.get(occurrence.id);
    const isPast = occurrence.get('startsAt').toMillis() <= editedAt;
    if (isPast || isDeepStrictEqual(occurrence.data(), planned)) unwritten.delete(occurrence.id);
    else if (!planned) transaction.delete(occurrence.ref);
  }
  for (const [id, occurrence] of unwritten) transaction.set(doc('occurrences', id), occurrence);
}

/** Makes a series' occurrences follow it. An edit leaves those that had already started. */
export const syncOccurrences = whenWritten('recurringSeries/{seriesId}', async ({ params }) => {
  const exists = await transact(async (transaction) => {
    const series = await transaction.get(doc('recurringSeries', params.seriesId));
    if (series.exists) await replaceUpcoming(transaction, series);
    return series.exists;
  });
  if (!exists) await deleteAll(occurrencesIn(params.seriesId));
});
