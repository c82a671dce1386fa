import assert from 'node:assert/strict';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { sendMessage } from '../../scripts/lib/social.js';
import { eventually, stored } from './backend.js';

export * from '../../scripts/lib/social.js';

/** Sends a message, and resolves to its id once the server has filed it in the inboxes. */
export async function deliveredMessage(sender, conversationId, text) {
  const id = await sendMessage(sender, conversationId, text);
  await eventually(async () => {
    const { lastMessage } = await stored(`players/${sender.playerId}/inbox/${conversationId}`);
    assert.equal(lastMessage?.id, id);
  });
  return id;
}

export const block = ({ db, playerId: blockerId }, { playerId: blockedId }) =>
  setDoc(doc(db, 'blocks', `${blockerId}_${blockedId}`), {
    blockerId,
    blockedId,
    createdAt: serverTimestamp(),
  });

export const reportHighlight = ({ db, playerId: reporterId }, highlightId) =>
  setDoc(doc(db, 'highlightReports', `${highlightId}_${reporterId}`), {
    highlightId,
    reporterId,
    reason: '',
    createdAt: serverTimestamp(),
  });
