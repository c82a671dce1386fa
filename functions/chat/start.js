import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { GROUP_SIZE, partnerIn, withStart } from '../domain/conversations.js';
import { DAILY_LIMIT } from '../domain/limits.js';
import { playerCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { denied, invalid, notFound, notNow, overLimit } from '../lib/refusals.js';
import { id } from '../lib/schemas.js';
import { blockRef, playerRef } from '../players/refs.js';
import { readConversation, requireMember } from './membership.js';
import { conversationRef, inboxOf, startsRef } from './refs.js';

async function requireReachable(transaction, { type, createdBy, memberIds }) {
  const [players, blocks] = await Promise.all([
    transaction.getAll(...memberIds.map(playerRef)),
    transaction.getAll(...memberIds.map((memberId) => blockRef(memberId, createdBy))),
  ]);
  memberIds.forEach((playerId, index) => {
    if (!players[index].exists) throw notFound(`${type}-player-gone`, { playerId });
    if (blocks[index].exists) throw denied(`${type}-blocked`, { playerId });
  });
}

/** A group shows in every inbox at once. A direct conversation waits for its first message. */
function firstListing({ type, createdBy }, playerId, now) {
  if (type === 'direct') return { status: 'hidden' };
  return { status: playerId === createdBy ? 'read' : 'unread', lastMessageAt: now };
}

async function start(transaction, conversationId, conversation) {
  const { type, createdBy, memberIds } = conversation;
  const now = Date.now();
  const starts = await transaction.get(startsRef(createdBy));
  const times = withStart(starts.get('times') ?? [], now);
  if (!times) throw overLimit('conversation-limit', { limit: DAILY_LIMIT.conversations });

  transaction.set(starts.ref, { times });
  transaction.create(conversationRef(conversationId), {
    ...conversation,
    id: conversationId,
    name: null,
    createdAt: new Date(now),
  });
  for (const playerId of memberIds) {
    const entry = { playerId, type, memberIds, ...firstListing(conversation, playerId, now) };
    // Merged, since a wallpaper can be chosen before the first message.
    transaction.set(inboxOf(playerId).doc(conversationId), entry, { merge: true });
  }
}

/**
 * Succeeds if the caller can write in a conversation, and otherwise says why not. It creates a
 * direct conversation that doesn't exist yet.
 */
export const openConversation = playerCall(
  { conversationId: id },
  ({ conversationId }, { playerId }) =>
    transact(async (transaction) => {
      const existing = await readConversation(transaction, conversationId);
      const partnerId = partnerIn(conversationId, playerId);
      if (!partnerId) {
        requireMember(existing, playerId);
        return { conversationId };
      }

      const direct = { type: 'direct', createdBy: playerId, memberIds: [playerId, partnerId] };
      await requireReachable(transaction, direct);
      const ownBlock = await transaction.get(blockRef(playerId, partnerId));
      if (ownBlock.exists) throw notNow('unblock-to-message');
      if (!existing) await start(transaction, conversationId, direct);
      return { conversationId };
    }),
);

/** A retry that gives the same `conversationId` gets the same group. */
export const createGroup = playerCall(
  { playerIds: z.array(id), conversationId: z.uuid().nullish() },
  (input, { playerId }) => {
    const conversationId = input.conversationId ?? randomUUID();
    const memberIds = [...new Set([playerId, ...input.playerIds])];
    if (memberIds.length < GROUP_SIZE.min || memberIds.length > GROUP_SIZE.max) {
      throw invalid('group-size', { field: 'playerIds', ...GROUP_SIZE });
    }

    return transact(async (transaction) => {
      const existing = await readConversation(transaction, conversationId);
      if (existing) {
        requireMember(existing, playerId);
      } else {
        const group = { type: 'group', createdBy: playerId, memberIds };
        await requireReachable(transaction, group);
        await start(transaction, conversationId, group);
      }
      return { conversationId };
    });
  },
);
