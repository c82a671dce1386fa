import { FieldValue } from 'firebase-admin/firestore';
import { deleteAll, pagesOf, transact } from '../lib/firestore.js';
import { readConversation, removeMember } from './membership.js';
import { erasePushesFrom } from './pushes.js';
import {
  conversationRef,
  conversations,
  entryRefs,
  inboxOf,
  messagesOf,
  startsRef,
} from './refs.js';

const CONVERSATIONS_AT_ONCE = 20;

async function forEachListing(field, playerId, erase) {
  const listing = conversations().where(field, 'array-contains', playerId);
  for await (const page of pagesOf(listing, CONVERSATIONS_AT_ONCE)) {
    await Promise.all(page.map(({ id }) => erase(id, playerId)));
  }
}

async function eraseWords(conversationId, playerId) {
  await deleteAll(messagesOf(conversationId).where('senderId', '==', playerId));
  await transact(async (transaction) => {
    const conversation = await readConversation(transaction, conversationId);
    if (!conversation) return;
    const entries = await Promise.all(entryRefs(conversation).map((ref) => transaction.get(ref)));
    for (const entry of entries) {
      if (entry.get('lastMessage.senderId') !== playerId) continue;
      transaction.update(entry.ref, { 'lastMessage.text': null });
    }
    transaction.update(conversationRef(conversationId), {
      formerMemberIds: FieldValue.arrayRemove(playerId),
    });
  });
}

/** Takes a player out of every conversation, with each message, preview and push of their words. */
export async function eraseChat(playerId) {
  await forEachListing('memberIds', playerId, removeMember);
  await forEachListing('formerMemberIds', playerId, eraseWords);
  await Promise.all([
    erasePushesFrom(playerId),
    deleteAll(inboxOf(playerId)),
    startsRef(playerId).delete(),
  ]);
}
