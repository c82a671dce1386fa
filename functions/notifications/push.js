import { FieldValue } from 'firebase-admin/firestore';
import { DAY } from '../domain/time.js';
import { db } from '../lib/admin.js';
import { createOnce, doc } from '../lib/firestore.js';
import { playerRef, settingsRef } from '../players/refs.js';

// A time-to-live policy in firestore.indexes.json removes a notification after this.
const KEPT_FOR = 30 * DAY;

async function wantsNotifications(playerId) {
  const [player, settings] = await db().getAll(playerRef(playerId), settingsRef(playerId));
  return player.exists && settings.get('notifications') !== false;
}

/**
 * The server's push interface. It tells each player in `to` of an `event` once, however often it is
 * called. `type` is the key of the app's sentence, such as `games:push.logged`, which gets `params`
 * and the current name of the `actor`, so no name is stored here. `link` is the path that a tap opens.
 */
export async function sendPush({ event, to, type, link, actorId = null, params = {} }) {
  const notification = {
    type,
    link,
    actorId,
    params,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: new Date(Date.now() + KEPT_FOR),
  };
  await Promise.all(
    to.map(async (playerId) => {
      if (!(await wantsNotifications(playerId))) return;
      await createOnce(doc('notifications', `${event}_${playerId}`), { ...notification, playerId });
    }),
  );
}
