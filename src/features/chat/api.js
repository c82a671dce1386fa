import { randomUUID } from 'expo-crypto';
import { call } from '../../lib/call.js';
import { myId } from '../../lib/session.js';

// A call that timed out may still have landed, so trying the same people again reuses its id.
const unconfirmedIds = new Map();

/** Resolves to the new group's conversation id. */
export async function createGroup(playerIds) {
  const people = [myId(), ...playerIds].sort().join();
  const conversationId = unconfirmedIds.get(people) ?? randomUUID();
  unconfirmedIds.set(people, conversationId);
  await call('createGroup', { conversationId, playerIds });
  unconfirmedIds.delete(people);
  return conversationId;
}

export const renameGroup = (conversationId, name) => call('renameGroup', { conversationId, name });

export const leaveGroup = (conversationId) => call('leaveGroup', { conversationId });
