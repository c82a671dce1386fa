import { FieldValue } from 'firebase-admin/firestore';
import { REPORTS_TO_HIDE } from '../domain/highlights.js';
import { collection, doc, transact } from '../lib/firestore.js';
import { whenCreated } from '../lib/triggers.js';

/** Only reports made since a post was last hidden can hide it, so a moderator's restore stands. */
export const countHighlightReports = whenCreated('highlightReports/{reportId}', ({ data }) =>
  transact(async (transaction) => {
    const highlight = await transaction.get(doc('highlights', data.get('highlightId')));
    if (!highlight.exists) return;

    const count = async (query) => (await transaction.get(query.count())).data().count;
    const reports = collection('highlightReports').where('highlightId', '==', highlight.id);
    const [reportCount, unreviewed] = await Promise.all([
      count(reports),
      count(reports.where('createdAt', '>', highlight.get('hiddenAt') ?? new Date(0))),
    ]);
    transaction.update(highlight.ref, {
      reportCount,
      ...(unreviewed >= REPORTS_TO_HIDE && {
        hidden: true,
        hiddenAt: FieldValue.serverTimestamp(),
      }),
    });
  }),
);
