import { eraseChat } from '../chat/erase.js';
import { eraseFollows } from '../follows/erase.js';
import { eraseGames } from '../games/erase.js';
import { eraseHighlights } from '../highlights/erase.js';
import { auth } from '../lib/admin.js';
import { whenCreated } from '../lib/triggers.js';
import { eraseNotifications } from '../notifications/erase.js';
import { erasePlayer } from '../players/erase.js';
import { deletionRef } from '../players/refs.js';
import { erasePurchases } from '../pro/erase.js';
import { eraseSchedule } from '../schedule/erase.js';
import { eraseTournaments } from '../tournaments/erase.js';

const ERASERS = [
  eraseGames,
  eraseChat,
  eraseHighlights,
  eraseSchedule,
  eraseFollows,
  eraseTournaments,
  erasePurchases,
  eraseNotifications,
];

export async function eraseIdentity(authId, playerId) {
  await erasePlayer(playerId);
  try {
    await auth().deleteUser(authId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Each step can run again, and the marker goes last, so an interrupted deletion ends on retry. */
export const finishDeletion = whenCreated(
  'deletions/{authId}',
  async ({ params: { authId } }) => {
    const playerId = (await deletionRef(authId).get()).get('playerId');
    if (!playerId) return;
    await eraseIdentity(authId, playerId);
    for (const erase of ERASERS) await erase(playerId);
    await deletionRef(authId).delete();
  },
  { timeoutSeconds: 540 },
);
