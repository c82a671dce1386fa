import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';
import { useGrowingList } from '../../hooks/useGrowingList.js';
import { isDenied, refusal } from '../../lib/errors.js';
import { liveDoc, liveList, saveDoc } from '../../lib/firestore.js';
import { keptOnDevice, queryClient } from '../../lib/queryClient.js';
import { myId, useMyId } from '../../lib/session.js';

const FIRST_ROWS = 14;
const MOST_ON_BADGE = 10;

const inboxPath = (playerId) => ['players', playerId, 'inbox'];
const saveEntry = (conversationId, fields) =>
  saveDoc([...inboxPath(myId()), conversationId], fields);

export function useInbox() {
  const path = inboxPath(useMyId());
  const listed = where('status', 'in', ['unread', 'read']);
  return useGrowingList(['inbox'], FIRST_ROWS, (size) =>
    liveList(path, listed, orderBy('lastMessageAt', 'desc'), limit(size)),
  );
}

export function useUnreadCount() {
  const { data: unread = [] } = useQuery({
    queryKey: ['unreadConversations'],
    ...liveList(inboxPath(useMyId()), where('status', '==', 'unread'), limit(MOST_ON_BADGE)),
    ...keptOnDevice,
  });
  return unread.length;
}

const listedEntry = (conversationId) =>
  queryClient
    .getQueriesData({ queryKey: ['inbox'] })
    .flatMap(([, entries = []]) => entries)
    .findLast(({ id }) => id === conversationId);

/** Your own view of a conversation. Null if it hasn't started, or you aren't in it. */
export const useInboxEntry = (conversationId) =>
  useQuery({
    queryKey: ['inboxEntry', conversationId],
    initialData: () => listedEntry(conversationId),
    ...liveDoc([...inboxPath(useMyId()), conversationId]),
  });

export const setWallpaper = (conversationId, wallpaper) => saveEntry(conversationId, { wallpaper });

export const markRead = (conversationId, readAt, isUnread) =>
  saveEntry(conversationId, { readAt, ...(isUnread && { status: 'read' }) });

/** Hides a conversation and its messages up to `clearedAt`, from you alone. */
export const clearConversation = (conversationId, clearedAt) =>
  saveEntry(conversationId, { clearedAt, status: 'hidden' }).catch((error) => {
    throw isDenied(error) ? refusal('newer-message') : error;
  });
