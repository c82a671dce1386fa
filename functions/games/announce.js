import { playersOf } from '../domain/games.js';
import { db } from '../lib/admin.js';
import { sendPush } from '../notifications/push.js';
import { blockRef } from '../players/refs.js';

/** `context` picks a variant of the sentence. */
async function tell(playerIds, news, game, { actorId = null, context = null }) {
  const { id, submittedBy, mode, scoreA, scoreB, revision = 0 } = game;
  const blocks = await db().getAll(...playerIds.map((playerId) => blockRef(playerId, submittedBy)));
  await sendPush({
    event: `${id}-${news}-${revision}`,
    to: playerIds.filter((playerId, index) => playerId !== actorId && !blocks[index].exists),
    type: `games:push.${news}`,
    link: `/games/${id}`,
    actorId,
    params: { mode, scoreA, scoreB, context },
  });
}

function causeOf({ status, submittedBy, verifiedBy, disputedBy, cancelReason }) {
  if (status === 'Expired') return {};
  if (status === 'Pending') return { actorId: submittedBy };
  if (status === 'Cancelled') {
    return { actorId: cancelReason === 'withdrawn' ? submittedBy : null, context: cancelReason };
  }
  const actorId = verifiedBy ?? disputedBy;
  return actorId ? { actorId } : { context: 'moderator' };
}

/** Tells a game's players of its status, but for the one who caused it. */
export function announceStatus(game) {
  const news = game.status === 'Pending' ? 'logged' : game.status.toLowerCase();
  // The limit is there to stop a flood, so passing it must not cause one.
  const audience = game.cancelDetail === 'daily-limit' ? [game.submittedBy] : playersOf(game);
  return tell(audience, news, game, causeOf(game));
}

export const remindOpponents = (game) =>
  tell(game.teamB, 'reminder', game, { actorId: game.submittedBy });
