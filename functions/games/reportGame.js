import { db } from '../lib/admin.js';
import { playerCall } from '../lib/callable.js';
import { id } from '../lib/schemas.js';
import { newNote, reason } from './notes.js';
import { noteRef, requireOwnGame } from './refs.js';

/** A player has one report on a game. Another replaces it, and goes back to the moderator. */
export const reportGame = playerCall({ gameId: id, reason }, async (input, { playerId }) => {
  const note = newNote('report', playerId, { reason: input.reason, reviewed: false });
  const game = await requireOwnGame(db(), input.gameId, playerId);
  await noteRef(game.id, `report_${playerId}`).set(note);
  return { status: game.status };
});
