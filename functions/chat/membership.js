import { FieldValue } from 'firebase-admin/firestore';
import { dataOf, deleteAll, transact } from '../lib/firestore.js';
import { denied } from '../lib/refusals.js';
import { conversationRef, entryRefs, inboxOf, messagesOf } from './refs.js';

export const readConversation = async (transaction, conversationId) =>
  dataOf(await transaction.get(conversationRef(conversationId)));

/** A stranger gets the same answer whether or not the conversation exists. */
export function requireMember(conversation, playerId) {
  if (!conversation?.memberIds.includes(playerId)) throw denied('not-a-member');
}

/** Changes a conversation's name or members, together with the copy in each member's inbox. */
export function updateForEveryone(transaction, conversation, changes) {
  const copies = entryRefs({ ...conversation, ...changes });
  for (const ref of [conversationRef(conversation.id), ...copies]) transaction.update(ref, changes);
}

/** Takes a player out, and is safe to repeat. The conversation goes with its last member. */
export async function removeMember(conversationId, playerId) {
  const remaining = await transact(async (transaction) => {
    const conversation = await readConversation(transaction, conversationId);
    if (!conversation?.memberIds.includes(playerId)) return conversation?.memberIds;

    const memberIds = conversation.memberIds.filter((memberId) => memberId !== playerId);
    // Their messages stay, and this is how deleting their account finds them.
    const formerMemberIds = FieldValue.arrayUnion(playerId);
    updateForEveryone(transaction, conversation, { memberIds, formerMemberIds });
    transaction.delete(inboxOf(playerId).doc(conversationId));
    return memberIds;
  });

  if (remaining?.length === 0) {
    await deleteAll(messagesOf(conversationId));
    await conversationRef(conversationId).delete();
  }
}
