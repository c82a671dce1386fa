import { cleanLine } from '@basketball/functions/domain/text.js';
import { seenBy } from './sides.js';

// The last hex digit of an Arabic or Persian numeral's code is its value.
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** A score as typed, or NaN if it isn't a whole number. */
export function parseScore(typed) {
  const digits = cleanLine(typed)
    .normalize('NFKC')
    .replace(EASTERN_DIGIT, (digit) => digit.charCodeAt(0) % 16);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A draft is the Log game form's values. Scores are text, and a null `playedAt` means now. */
export const blankDraft = (me, mode) => ({
  mode,
  teamA: [me],
  teamB: [],
  scoreA: '',
  scoreB: '',
  playedAt: null,
  courtName: '',
  correctionOf: null,
});

export function rematchDraft(game, me) {
  const { own, other } = seenBy(game, me);
  return {
    ...blankDraft(me, game.mode),
    teamA: [me, ...own.playerIds.filter((playerId) => playerId !== me)],
    teamB: other.playerIds,
    courtName: game.courtName ?? '',
  };
}

/** Winners stay on. So do you, since you can only log a game that you play in. */
export function nextGameDraft(game, me) {
  const losers = seenBy(game, me).own.won ? { teamB: [] } : { teamA: [me] };
  return { ...rematchDraft(game, me), ...losers };
}

/** The form as its submitter filled it in. */
const editDraft = (game) => ({
  ...rematchDraft(game, game.submittedBy),
  scoreA: String(game.scoreA),
  scoreB: String(game.scoreB),
  playedAt: game.playedAt,
  correctionOf: game.correctionOf ?? null,
});

export const refusedDraft = (game) => ({ ...editDraft(game), wasRefused: true });

export const correctionDraft = (original) => ({
  ...editDraft(original),
  correctionOf: original.id,
  original,
});

/** A correction can be started again from its original, unless it is all that a refusal left. */
export const isDroppedOnLeaving = ({ correctionOf, wasRefused }) =>
  Boolean(correctionOf) && !wasRefused;

/** The game that a draft would save. */
export const gameOf = (draft, now) => ({
  mode: draft.mode,
  submittedBy: draft.teamA[0],
  teamA: draft.teamA,
  teamB: draft.teamB,
  scoreA: parseScore(draft.scoreA),
  scoreB: parseScore(draft.scoreB),
  playedAt: draft.playedAt ?? now,
  courtName: cleanLine(draft.courtName) || undefined,
  correctionOf: draft.correctionOf ?? undefined,
});
