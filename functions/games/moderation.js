import { STATUSES, isRatable } from '../domain/games.js';
import { transact } from '../lib/firestore.js';
import { prepareTakeBack } from '../stats/takeBack.js';
import { cancelled, invalidated } from './outcomes.js';
import { gameRef, readGame } from './refs.js';
import { isSettled, settle } from './settle.js';

const statusNamed = (typed) =>
  STATUSES.find((status) => status.toLowerCase() === String(typed).trim().toLowerCase());

function rulingOn(game) {
  const { status } = game;
  if (status === 'Cancelled') return cancelled(game.cancelReason ?? 'moderator');
  if (status !== 'Verified') return { status };
  if (!isRatable(game)) return invalidated('bad-result');
  // Whoever approved a rated game approved the result that it had before this edit.
  return game.ratedAs ? { status, verifiedBy: null } : { status };
}

/** Brings ratings in line with a game that was edited or deleted in the database console. */
export const followEdit = (gameId) =>
  transact(async (transaction) => {
    const edited = await readGame(transaction, gameId);
    if (!edited) return (await prepareTakeBack(transaction, gameId)).write();

    // A word that is no status is put back, so a slip of the hand moves no rating.
    const status = statusNamed(edited.status) ?? edited.settledAs ?? 'Pending';
    const game = { ...edited, status };
    if (!isSettled(game)) await settle(transaction, game, rulingOn(game));
    else if (status !== edited.status) transaction.update(gameRef(gameId), { status });
  });
