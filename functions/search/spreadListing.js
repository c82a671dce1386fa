import { isDeepStrictEqual } from 'node:util';
import { listingOf } from '../domain/search/known.js';
import { collection } from '../lib/firestore.js';
import { whenCreated } from '../lib/triggers.js';
import { refreshListings } from './knownLists.js';

/** Any number of players can know one, so their lists are updated after a profile's transaction. */
export function announceListing(transaction, before, after) {
  if (isDeepStrictEqual(listingOf(before), listingOf(after))) return;
  transaction.create(collection('listingChanges').doc(), { playerId: after.id });
}

export const spreadListing = whenCreated('listingChanges/{changeId}', async ({ data: change }) => {
  await refreshListings(change.get('playerId'));
  await change.ref.delete();
});
