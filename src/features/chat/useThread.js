import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMyId } from '../../lib/session.js';
import { useBlockedAmong } from '../players/blocksApi.js';
import { leaveGroup } from './api.js';
import { saveDraft } from './drafts.js';
import { clearConversation, markRead } from './inboxApi.js';
import { discardMessage, useMessages, useUnsentMessages } from './messagesApi.js';
import { threadRows } from './rows.js';

const isInForeground = () => focusManager.isFocused();

function useMarkRead({ data: entry, isFetchedAfterMount }, seenUpTo, lastReceivedAt) {
  const canMark = [
    // The device's copy may be older than a deletion made on another.
    isFetchedAfterMount,
    useIsFocused(),
    useIsOnline(),
    useSyncExternalStore(focusManager.subscribe, isInForeground),
  ].every(Boolean);
  const isUnread = entry?.status === 'unread';
  // A message can be on screen before the server has filed it in the inbox.
  const isBehind = Boolean(entry) && (isUnread || lastReceivedAt > (entry.readAt ?? 0));
  const { mutate: mark } = useMutation({
    mutationFn: () => markRead(entry.id, seenUpTo, isUnread),
  });

  useEffect(() => {
    if (canMark && isBehind) mark();
  }, [mark, canMark, isBehind, isUnread, seenUpTo]);
}

/** No message shows until it is known not to be deleted or blocked. `query` is what is awaited. */
function useVisibleMessages(conversationId, entryQuery) {
  const { type, memberIds, formerMemberIds = [] } = entryQuery.data ?? {};
  const isGroup = type === 'group';
  const blocked = useBlockedAmong(isGroup ? [...memberIds, ...formerMemberIds] : []);
  const messages = useMessages(conversationId, entryQuery.data);

  const needed = isGroup ? [entryQuery, blocked, messages] : [entryQuery, messages];
  const awaited = needed.find(({ data }) => data === undefined);
  if (awaited) return { query: awaited, stored: [] };
  const stored = messages.data.filter(({ senderId }) => !blocked.data?.includes(senderId));
  return { query: messages, stored };
}

/** What a conversation shows you, which is marked as read while you look at it. */
export function useThread(conversationId, entryQuery) {
  const myId = useMyId();
  const entry = entryQuery.data;
  const { query, stored } = useVisibleMessages(conversationId, entryQuery);
  const unsent = useUnsentMessages().filter((message) => message.conversationId === conversationId);
  const rows = threadRows(stored, unsent);
  const seenUpTo = Math.max(entry?.lastMessageAt ?? 0, rows[unsent.length]?.createdAt ?? 0);
  useMarkRead(entryQuery, seenUpTo, rows.find(({ senderId }) => senderId !== myId)?.createdAt);

  function forget(messages) {
    messages.forEach(discardMessage);
    saveDraft(conversationId, '');
  }

  return {
    rows,
    query,
    leave: () => leaveGroup(conversationId).then(() => forget(unsent)),
    async clear() {
      if (seenUpTo > 0) await clearConversation(conversationId, seenUpTo);
      // The deletion is yours alone, so the others still get what is on its way.
      forget(unsent.filter(({ state }) => state === 'failed'));
    },
  };
}
