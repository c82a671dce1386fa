import { FieldValue } from 'firebase-admin/firestore';
import { db } from '../lib/admin.js';
import { createOnce, doc } from '../lib/firestore.js';
import { playerRef, settingsRef } from '../players/refs.js';

async function wantsNotifications(playerId) {
  const [player, settings] = await db().getAll(playerRef(playerId), settingsRef(playerId));
  return player.exists && settings.get('notifications') !== false;
}

/**
 * The server's push interface. It tells each player in `to` of an `event` once, however often it is
 * called. `type` is the key of the app's sentence, which gets `params` and the actor's current name,
 * so no name is stored here. `link` is the path that a tap opens.
 */
export async function sendPush({ event, to, type, link, actorId = null, params = {} }) {
  const notification = { type, link, actorId, params, createdAt: FieldValue.serverTimestamp() };
  await Promise.all(
    to.map(async (playerId) => {
      if (!(await wantsNotifications(playerId))) return;
      await createOnce(doc('notifications', `${event}_${playerId}`), { ...notification, playerId });
    }),
  );
}
