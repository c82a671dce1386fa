import { playerCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { denied } from '../lib/refusals.js';
import { id } from '../lib/schemas.js';
import { EXPIRED, cancelled, closedRefusal, isOverdue } from './outcomes.js';
import { requireOwnGame } from './refs.js';
import { settle } from './settle.js';

export const withdrawGame = playerCall({ gameId: id }, async ({ gameId }, { playerId }) => {
  const outcome = await transact(async (transaction) => {
    const game = await requireOwnGame(transaction, gameId, playerId);
    if (game.submittedBy !== playerId) throw denied('not-submitter');
    if (game.tournamentMatchId) throw denied('hosted-game');
    if (isOverdue(game, Date.now())) return settle(transaction, game, EXPIRED);
    return game.status === 'Pending' ? settle(transaction, game, cancelled('withdrawn')) : game;
  });
  if (outcome.cancelReason !== 'withdrawn') throw closedRefusal(outcome);
  return { status: outcome.status };
});
