import { collection, deleteAll, pagesOf } from '../lib/firestore.js';

// The most values that Firestore takes in one `in` filter.
const POSTS_AT_ONCE = 30;

/** Removes a player's posts, the reports about them, and the reports that the player made. */
export async function eraseHighlights(playerId) {
  const posts = collection('highlights').where('ownerId', '==', playerId);
  const reports = collection('highlightReports');
  for await (const page of pagesOf(posts, POSTS_AT_ONCE)) {
    const postIds = page.map(({ id }) => id);
    await deleteAll(reports.where('highlightId', 'in', postIds));
  }
  await Promise.all([deleteAll(posts), deleteAll(reports.where('reporterId', '==', playerId))]);
}
