// Chat and highlights, done as the app does them, by the players that client.js makes.
import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { directConversationId } from '../../functions/domain/conversations.js';

async function add({ db }, path, fields) {
  const id = randomUUID();
  await setDoc(doc(db, path, id), { ...fields, createdAt: serverTimestamp() });
  return id;
}

export async function openDirect(player, other) {
  const conversationId = directConversationId(player.playerId, other.playerId);
  await player.call('openConversation', { conversationId });
  return conversationId;
}

export async function startGroup(player, others) {
  const playerIds = others.map(({ playerId }) => playerId);
  return (await player.call('createGroup', { playerIds })).conversationId;
}

export const sendMessage = (player, conversationId, text) =>
  add(player, `conversations/${conversationId}/messages`, { senderId: player.playerId, text });

export const postHighlight = (player, caption) =>
  add(player, 'highlights', {
    ownerId: player.playerId,
    mediaUrl: `memory://${randomUUID()}`,
    mediaType: 'video',
    caption,
    reportCount: 0,
    hidden: false,
  });
