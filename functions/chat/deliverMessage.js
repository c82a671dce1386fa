import { isNewsTo, partnerIn, withMessage } from '../domain/conversations.js';
import { dataOf, transact } from '../lib/firestore.js';
import { whenCreated } from '../lib/triggers.js';
import { blockRef, playerRef } from '../players/refs.js';
import { noteMessaged } from '../search/knownPeople.js';
import { pushMessage } from './pushes.js';
import { conversationRef, entryRefs, messagesOf } from './refs.js';

/** The inbox entries of the members who haven't blocked the sender. */
async function readListeningEntries(transaction, conversation, senderId) {
  const [entries, blocks] = await Promise.all([
    transaction.getAll(...entryRefs(conversation)),
    transaction.getAll(...conversation.memberIds.map((memberId) => blockRef(memberId, senderId))),
  ]);
  return entries.filter((entry, index) => entry.exists && !blocks[index].exists);
}

/** Resolves to the players who have yet to see the message. */
async function fileInInboxes(transaction, conversationId, message) {
  const sources = await transaction.getAll(
    conversationRef(conversationId),
    messagesOf(conversationId).doc(message.id),
    playerRef(message.senderId),
  );
  const conversation = dataOf(sources[0]);
  if (sources.some(({ exists }) => !exists) || conversation.memberIds.length === 0) return [];

  const entries = await readListeningEntries(transaction, conversation, message.senderId);
  for (const entry of entries) transaction.set(entry.ref, withMessage(entry.data(), message));
  if (message.createdAt > (conversation.lastMessageAt?.toMillis() ?? 0)) {
    transaction.update(conversationRef(conversationId), {
      lastMessageAt: new Date(message.createdAt),
    });
  }
  return entries
    .filter((entry) => isNewsTo(entry.data(), message))
    .map((entry) => entry.get('playerId'));
}

export const deliverMessage = whenCreated(
  'conversations/{conversationId}/messages/{messageId}',
  async ({ data, params: { conversationId } }) => {
    const message = { ...dataOf(data), createdAt: data.get('createdAt').toMillis() };
    const to = await transact((transaction) => fileInInboxes(transaction, conversationId, message));
    await pushMessage(conversationId, message, to);

    const partnerId = partnerIn(conversationId, message.senderId);
    if (partnerId) await noteMessaged([message.senderId, partnerId]);
  },
);
