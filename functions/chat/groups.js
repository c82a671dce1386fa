import { partnerIn } from '../domain/conversations.js';
import { MAX_LENGTH } from '../domain/limits.js';
import { playerCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { notNow } from '../lib/refusals.js';
import { id, line } from '../lib/schemas.js';
import { readConversation, removeMember, requireMember, updateForEveryone } from './membership.js';

const groupCall = (fields, handle) =>
  playerCall({ conversationId: id, ...fields }, async (input, { playerId }) => {
    const { conversationId } = input;
    if (partnerIn(conversationId, playerId)) throw notNow('not-a-group');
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

export const leaveGroup = groupCall({}, ({ conversationId }, playerId) =>
  removeMember(conversationId, playerId),
);
