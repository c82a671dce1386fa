import { onSchedule } from 'firebase-functions/scheduler';
import { collection, pagesOf, transact } from '../lib/firestore.js';

// Read again, since the player may have renewed after the query.
const lapse = ({ ref }) =>
  transact(async (transaction) => {
    const expiresAt = (await transaction.get(ref)).get('proExpiresAt');
    if (expiresAt?.toMillis() <= Date.now()) transaction.update(ref, { isPro: false });
  });

export const lapsePro = onSchedule('every 60 minutes', async () => {
  const expired = collection('players')
    .where('isPro', '==', true)
    .where('proExpiresAt', '<=', new Date());
  for await (const page of pagesOf(expired)) await Promise.all(page.map(lapse));
});
