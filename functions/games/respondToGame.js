import { z } from 'zod';
import { SCORE } from '../domain/games.js';
import { withBatchedReads } from '../lib/batchedReads.js';
import { requirePlayerId, signedInCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { denied, invalid, notNow } from '../lib/refusals.js';
import { id } from '../lib/schemas.js';
import { findFlaw } from './checks.js';
import { newNote, reason } from './notes.js';
import { EXPIRED, closedRefusal, invalidated, isOverdue } from './outcomes.js';
import { noteRef, readGame, requireNamedIn } from './refs.js';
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
const answer = (gameId, authId, decide) =>
  transact(async (unbatched) => {
    const transaction = withBatchedReads(unbatched);
    const [playerId, game] = await Promise.all([
      requirePlayerId(authId, transaction),
      readGame(transaction, gameId),
    ]);
    if (!requireNamedIn(game, playerId).teamB.includes(playerId)) throw denied('not-opponent');
    if (isOverdue(game, Date.now())) return settle(transaction, game, EXPIRED);
    return game.status === 'Pending' ? decide(transaction, game, playerId) : game;
  });

async function approve({ gameId, separateGame }, authId) {
  const outcome = await answer(gameId, authId, async (transaction, game, verifiedBy) => {
    const [flaw, twin, verify] = await Promise.all([
      findFlaw(transaction, game),
      separateGame ? null : findVerifiedTwin(transaction, game),
      prepareSettlement(transaction, game, { status: 'Verified', verifiedBy }),
    ]);
    if (flaw) return settle(transaction, game, invalidated(flaw));
    if (twin) throw notNow('twin', { twinId: twin.id });
    return verify();
  });
  if (outcome.status !== 'Verified') throw closedRefusal(outcome);
  return { status: outcome.status, verifiedBy: outcome.verifiedBy ?? null };
}

async function dispute(input, authId) {
  const disputedBy = await requirePlayerId(authId);
  const note = newNote('dispute', disputedBy, { reason: input.reason, ...readProposal(input) });
  const disputed = { status: 'Disputed', disputedBy, disputeReason: note.reason };
  const outcome = await answer(input.gameId, authId, async (transaction, game) => {
    const write = await prepareSettlement(transaction, game, disputed);
    transaction.set(noteRef(game.id, 'dispute'), note);
    return write();
  });
  // The outbox repeats a dispute whose reply was lost.
  if (outcome.disputedBy !== disputedBy) throw closedRefusal(outcome);
  return { status: outcome.status, disputedBy };
}

// Not a `playerCall`: reading the caller's account with the game saves an approval a round trip.
export const respondToGame = signedInCall(
  {
    gameId: id,
    decision: z.enum(['approve', 'dispute']),
    reason,
    separateGame: z.boolean().nullish(),
    proposedScoreA: score.nullish(),
    proposedScoreB: score.nullish(),
  },
  (input, { authId }) => (input.decision === 'approve' ? approve : dispute)(input, authId),
);
