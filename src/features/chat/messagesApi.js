import { partnerIn } from '@basketball/functions/domain/conversations.js';
import { randomUUID } from 'expo-crypto';
import { limit, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { useGrowingList } from '../../hooks/useGrowingList.js';
import { call } from '../../lib/call.js';
import { isDenied } from '../../lib/errors.js';
import { createOnce, liveList } from '../../lib/firestore.js';
import { outboxFor } from '../../lib/outbox.js';
import { myId } from '../../lib/session.js';
import { rememberPeople } from '../players/knownPeople.js';

const FIRST_MESSAGES = 25;

const messagesPath = (conversationId) => ['conversations', conversationId, 'messages'];

const outbox = outboxFor('message', async ({ id, payload: { conversationId, senderId, text } }) => {
  const message = { senderId, text, createdAt: serverTimestamp() };
  const write = () => createOnce([...messagesPath(conversationId), id], message);
  try {
    await write();
  } catch (error) {
    if (!isDenied(error)) throw error;
    // Rules give no reason. The server either starts the conversation, or says what stops it.
    await call('openConversation', { conversationId });
    await write();
  }
});

/** Queues a message. Give the `id` of one that failed to try it again. */
export function sendMessage({ conversationId, text, id = randomUUID() }) {
  const senderId = myId();
  const partnerId = partnerIn(conversationId, senderId);
  if (partnerId) rememberPeople([partnerId], 'messaged', Date.now());
  return outbox.enqueue({ id, lane: conversationId, payload: { conversationId, senderId, text } });
}

export const discardMessage = ({ id }) => outbox.discard(id);

/** The messages that the server doesn't have yet, newest first. Each is `queued` or `failed`. */
export const useUnsentMessages = () =>
  outbox
    .useItems()
    .map(({ id, payload, queuedAt, refusal }) => ({
      ...payload,
      id,
      createdAt: queuedAt,
      state: refusal ? 'failed' : 'queued',
      refusal,
    }))
    .reverse();

/** A conversation's messages since you last deleted it, newest first. It waits for your `entry`. */
export function useMessages(conversationId, entry) {
  const from = Math.floor(entry?.clearedAt ?? 0) + 1;
  return useGrowingList(['messages', conversationId, from], FIRST_MESSAGES, (size) => ({
    enabled: entry !== undefined,
    ...liveList(
      messagesPath(conversationId),
      where('createdAt', '>=', new Date(from)),
      orderBy('createdAt', 'desc'),
      limit(size),
    ),
  }));
}
