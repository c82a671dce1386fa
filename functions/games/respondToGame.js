import { z } from 'zod';
import { SCORE } from '../domain/games.js';
import { withBatchedReads } from '../lib/batchedReads.js';
import { playerCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { denied, invalid, notNow } from '../lib/refusals.js';
import { id } from '../lib/schemas.js';
import { findFlaw } from './checks.js';
import { newNote, reason } from './notes.js';
import { EXPIRED, closedRefusal, invalidated, isOverdue } from './outcomes.js';
import { noteRef, requireOwnGame } from './refs.js';
import { prepareSettlement, settle } from './settle.js';
import { findVerifiedTwin } from './twins.js';

const score = z.int().min(SCORE.min).max(SCORE.max);

function readProposal({ proposedScoreA = null, proposedScoreB = null }) {
  const proposal = { proposedScoreA, proposedScoreB };
  const missing = Object.keys(proposal).filter((field) => proposal[field] === null);
  if (missing.length === 1) throw invalid('score-range', { field: missing[0], ...SCORE });
  if (missing.length === 0 && proposedScoreA === proposedScoreB) {
    throw invalid('tie', { field: 'proposedScoreB' });
  }
  return proposal;
}

/**
 * Has `decide` settle an opponent's game if it is still open, and resolves to the game's outcome
 * either way. A refusal is thrown afterwards, so that an expiry found here is kept.
 */
const answer = (gameId, playerId, decide) =>
  transact(async (transaction) => {
    const game = await requireOwnGame(transaction, gameId, playerId);
    if (!game.teamB.includes(playerId)) throw denied('not-opponent');
    if (isOverdue(game, Date.now())) return settle(transaction, game, EXPIRED);
    return game.status === 'Pending' ? decide(withBatchedReads(transaction), game) : game;
  });

async function approve({ gameId, separateGame }, playerId) {
  const outcome = await answer(gameId, playerId, async (transaction, game) => {
    const [flaw, twin, verify] = await Promise.all([
      findFlaw(transaction, game),
      separateGame ? null : findVerifiedTwin(transaction, game),
      prepareSettlement(transaction, game, { status: 'Verified', verifiedBy: playerId }),
    ]);
    if (flaw) return settle(transaction, game, invalidated(flaw));
    if (twin) throw notNow('twin', { twinId: twin.id });
    return verify();
  });
  if (outcome.status !== 'Verified') throw closedRefusal(outcome);
  return { status: outcome.status, verifiedBy: outcome.verifiedBy ?? null };
}

async function dispute(input, playerId) {
  const note = newNote('dispute', playerId, { reason: input.reason, ...readProposal(input) });
  const disputed = { status: 'Disputed', disputedBy: playerId, disputeReason: note.reason };
  const outcome = await answer(input.gameId, playerId, async (transaction, game) => {
    const write = await prepareSettlement(transaction, game, disputed);
    transaction.set(noteRef(game.id, 'dispute'), note);
    return write();
  });
  // The outbox repeats a dispute whose reply was lost.
  if (outcome.disputedBy !== playerId) throw closedRefusal(outcome);
  return { status: outcome.status, disputedBy: playerId };
}

export const respondToGame = playerCall(
  {
    gameId: id,
    decision: z.enum(['approve', 'dispute']),
    reason,
    separateGame: z.boolean().nullish(),
    proposedScoreA: score.nullish(),
    proposedScoreB: score.nullish(),
  },
  (input, { playerId }) => (input.decision === 'approve' ? approve : dispute)(input, playerId),
);
