import { MAX_LENGTH } from '../domain/limits.js';
import { playerCall } from '../lib/callable.js';
import { dataOf, transact } from '../lib/firestore.js';
import { notNow } from '../lib/refusals.js';
import { id, line } from '../lib/schemas.js';
import { readConversation, removeMember, requireMember, updateForEveryone } from './membership.js';
import { conversationRef } from './refs.js';

const groupCall = (fields, handle) =>
  playerCall({ conversationId: id, ...fields }, async (input, { playerId }) => {
    const { conversationId } = input;
    // Decided by the id alone, so that nobody learns whether two other players have a conversation.
    if (conversationId.includes('_')) throw notNow('not-a-group');
    await handle(input, playerId);
    return { conversationId };
  });

export const renameGroup = groupCall(
  { name: line(MAX_LENGTH.label) },
  ({ conversationId, name }, playerId) =>
    transact(async (transaction) => {
      const group = await readConversation(transaction, conversationId);
      requireMember(group, playerId);
      updateForEveryone(transaction, group, { name });
    }),
);

/** A repeat succeeds, even once the group has gone with its last member. */
export const leaveGroup = groupCall({}, async ({ conversationId }, playerId) => {
  const group = dataOf(await conversationRef(conversationId).get());
  if (group && !group.formerMemberIds?.includes(playerId)) requireMember(group, playerId);
  await removeMember(conversationId, playerId);
});
