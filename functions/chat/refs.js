import { collection, doc } from '../lib/firestore.js';
import { playerRef } from '../players/refs.js';

export const conversations = () => collection('conversations');
export const conversationRef = (conversationId) => conversations().doc(conversationId);
export const messagesOf = (conversationId) =>
  conversationRef(conversationId).collection('messages');
export const inboxOf = (playerId) => playerRef(playerId).collection('inbox');
export const startsRef = (playerId) => doc('conversationStarts', playerId);

/** Each member's inbox entry for a conversation, in the order of `memberIds`. */
export const entryRefs = ({ id, memberIds }) =>
  memberIds.map((memberId) => inboxOf(memberId).doc(id));
