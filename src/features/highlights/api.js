import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { isDenied, refusal } from '../../lib/errors.js';
import { createNow, pagedList, readDoc, readList, removeDoc } from '../../lib/firestore.js';
import { refresh } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { MediaStore } from '../../services/MediaStore.js';

const PAGE_SIZE = 10;
const LISTING_PAGE_SIZE = 200;

/** Everyone's posts, or one player's. Your own list includes those that reports have hidden. */
const newestBy = (ownerId) => [
  ...(ownerId ? [where('ownerId', '==', ownerId)] : []),
  ...(ownerId === myId() ? [] : [where('hidden', '==', false)]),
  orderBy('createdAt', 'desc'),
];

export const useHighlights = (ownerId) =>
  usePagedQuery({
    queryKey: ['highlights', 'feed', ownerId],
    ...pagedList(['highlights'], PAGE_SIZE, ...newestBy(ownerId)),
  });

export const useLatestHighlights = (ownerId, count) =>
  useQuery({
    queryKey: ['highlights', 'latest', ownerId, count],
    queryFn: () => readList(['highlights'], ...newestBy(ownerId), limit(count)),
  });

/** Null for a post that was deleted, or is hidden from you. */
export const useHighlight = (highlightId) =>
  useQuery({
    queryKey: ['highlights', 'one', highlightId],
    queryFn: () =>
      readDoc(['highlights', highlightId]).catch((error) =>
        isDenied(error) ? null : Promise.reject(error),
      ),
  });

export async function createHighlight(id, fields) {
  const post = { ...fields, reportCount: 0, hidden: false, createdAt: serverTimestamp() };
  await createNow(['highlights', id], post);
  refresh(['highlights']);
}

export async function deleteHighlight({ id, mediaUrl }) {
  await removeDoc(['highlights', id]);
  refresh(['highlights']);
  await MediaStore.remove(mediaUrl);
}

/** A player has one report for each post, so reporting again changes nothing. */
export function reportHighlight(highlightId, reason) {
  const report = { highlightId, reporterId: myId(), reason, createdAt: serverTimestamp() };
  const path = ['highlightReports', `${highlightId}_${myId()}`];
  return createNow(path, report).catch((error) => {
    throw isDenied(error) ? refusal('highlight-gone') : error;
  });
}

/** Where the media of all your posts is stored, to remove it along with your account. */
export async function listMyMediaUrls() {
  const { queryFn: readPage } = pagedList(['highlights'], LISTING_PAGE_SIZE, ...newestBy(myId()));
  const urls = [];
  let page;
  do {
    page = await readPage({ pageParam: page?.nextCursor });
    urls.push(...page.rows.map(({ mediaUrl }) => mediaUrl));
  } while (page.nextCursor);
  return urls;
}
