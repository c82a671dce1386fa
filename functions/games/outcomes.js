import { FieldValue } from 'firebase-admin/firestore';
import { expiresAt, isUnwanted } from '../domain/games.js';
import { notNow } from '../lib/refusals.js';

// An outcome is a status, with the fields that explain it.
const EXPLAINED_BY = {
  Verified: ['verifiedBy'],
  Disputed: ['disputedBy', 'disputeReason'],
  Cancelled: ['cancelReason', 'cancelDetail'],
};

export const EXPIRED = { status: 'Expired' };
export const cancelled = (cancelReason) => ({ status: 'Cancelled', cancelReason });
export const invalidated = (cancelDetail) => ({ ...cancelled('invalid'), cancelDetail });
export const replacedBy = (gameId) => ({ ...cancelled('corrected'), correctedBy: gameId });

export const isOverdue = (game, now) =>
  game.status === 'Pending' && now >= expiresAt(game.createdAt);

export const closedRefusal = ({ status, cancelReason, cancelDetail }) =>
  notNow(`game-${status.toLowerCase()}`, { status, cancelReason, cancelDetail });

/**
 * The update that gives a game an outcome. What explained an earlier status goes, which keeps
 * `disputeReason` off a game that everyone can read.
 */
export function outcomeFields(outcome) {
  const outdated = Object.entries(EXPLAINED_BY)
    .filter(([status]) => status !== outcome.status)
    .flatMap(([, fields]) => fields.map((field) => [field, FieldValue.delete()]));
  // Home lists results by `closedAt`.
  const isResult = outcome.status !== 'Pending' && !isUnwanted(outcome);
  return {
    ...Object.fromEntries(outdated),
    ...outcome,
    settledAs: outcome.status,
    revision: FieldValue.increment(1),
    closedAt: isResult ? FieldValue.serverTimestamp() : FieldValue.delete(),
  };
}
