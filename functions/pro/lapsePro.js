import { collection, transact } from '../lib/firestore.js';
import { sweep } from '../lib/sweep.js';

const expired = (now) =>
  collection('players').where('isPro', '==', true).where('proExpiresAt', '<=', new Date(now));

// Read again, since the player may have renewed after the query.
const lapse = ({ ref }, now) =>
  transact(async (transaction) => {
    const expiresAt = (await transaction.get(ref)).get('proExpiresAt');
    if (expiresAt?.toMillis() <= now) transaction.update(ref, { isPro: false });
  });

export const lapsePro = sweep('every 60 minutes', expired, lapse);
