import { previewOf } from '../domain/conversations.js';
import { collection, deleteAll } from '../lib/firestore.js';
import { sendPush } from '../notifications/push.js';
import { playerRef } from '../players/refs.js';

const TYPE = 'chat:push.message';

export const erasePushesFrom = (senderId) =>
  deleteAll(collection('notifications').where('actorId', '==', senderId).where('type', '==', TYPE));

export async function pushMessage(conversationId, { id, senderId, text }, to) {
  await sendPush({
    event: `message_${id}`,
    to,
    type: TYPE,
    link: `/conversations/${conversationId}`,
    actorId: senderId,
    params: { preview: previewOf(text) },
  });
  // The sender's account may have been erased while these were being written.
  if (!(await playerRef(senderId).get()).exists) await erasePushesFrom(senderId);
}
