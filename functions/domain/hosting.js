import { drawBracket, nextMatch, sidesOf, takesResult, withWinnerOf } from './bracket.js';
import { refundsFor } from './entries.js';
import { splitCents } from './money.js';
import { newPayout } from './payments.js';
import { Refusal } from './refusal.js';
import {
  UNFINISHED,
  isCash,
  isShortHanded,
  requireStatus,
  tournamentPush,
  withEntries,
} from './tournaments.js';

/** Draws the bracket from the paid entries, and drops the rest. */
export function start({ tournament, entries }, newId) {
  requireStatus(tournament, 'Open');
  if (tournament.teams.length < 2) throw new Refusal('notNow', 'too-few-teams');
  if (entries.some((entry) => entry.paid && isShortHanded(tournament, entry))) {
    throw new Refusal('notNow', 'team-short-handed');
  }
  const bracket = drawBracket(tournament.teams.map(({ entryId }) => entryId));
  return {
    tournament: { ...tournament, status: 'Live', currentRound: 1 },
    removedEntries: entries.filter(({ paid }) => !paid),
    matches: bracket.map((match) => ({ ...match, id: newId(), tournamentId: tournament.id })),
    pushes: [tournamentPush(tournament, 'started', tournament.playerIds)],
  };
}

/** Refunds every paid entry and removes it, so a second cancellation finds nothing to refund. */
export function cancel({ tournament, entries }) {
  requireStatus(tournament, ...UNFINISHED, 'Cancelled');
  const type = isCash(tournament) ? 'cancelledWithRefund' : 'cancelled';
  return {
    tournament: { ...withEntries(tournament, []), status: 'Cancelled', currentRound: null },
    removedEntries: entries,
    payments: refundsFor(tournament, entries),
    pushes: [tournamentPush(tournament, type, tournament.playerIds)],
  };
}

function crown({ tournament, entries }, championEntryId) {
  const { playerIds } = entries.find(({ id }) => id === championEntryId);
  const shares = splitCents(tournament.prizeCents, playerIds.length);
  const prizeOf = (playerId, index) =>
    newPayout(tournament, {
      id: `${tournament.id}_${playerId}`,
      source: 'prize',
      playerId,
      amountCents: shares[index],
    });
  return {
    tournament: { ...tournament, status: 'Completed', championEntryId },
    payouts: isCash(tournament) ? playerIds.map(prizeOf) : [],
    pushes: [
      isCash(tournament)
        ? { ...tournamentPush(tournament, 'wonPrize', playerIds), link: '/wallet' }
        : tournamentPush(tournament, 'won', playerIds),
    ],
  };
}

function outcomeOf(match, { scoreA, scoreB, walkoverTo }) {
  if (walkoverTo) {
    if (!sidesOf(match).includes(walkoverTo)) throw new Refusal('notNow', 'match-changed');
    return { winnerEntryId: walkoverTo, decidedBy: 'walkover', scoreA: null, scoreB: null };
  }
  if (scoreA === scoreB) throw new Refusal('invalid', 'match-tied', { field: 'scoreB' });
  return {
    winnerEntryId: sidesOf(match)[scoreA > scoreB ? 0 : 1],
    decidedBy: 'score',
    scoreA,
    scoreB,
  };
}

/**
 * Enters or corrects a result: two scores, or `walkoverTo` an entry. `sides` are the entries that the
 * host saw in the match, since a correction can change them. The final needs `confirmed`.
 */
export function recordResult(state, { matchId, sides, confirmed, ...result }) {
  const { tournament, matches } = state;
  const match = matches.find(({ id }) => id === matchId);
  if (!match) throw new Refusal('notFound', 'no-match');
  if (sidesOf(match).join() !== sides.join()) throw new Refusal('notNow', 'match-changed');
  const outcome = outcomeOf(match, result);
  if (Object.entries(outcome).every(([field, value]) => match[field] === value)) return {};

  requireStatus(tournament, 'Live');
  if (!takesResult(matches, match)) throw new Refusal('notNow', 'match-locked');
  const decided = { ...match, ...outcome };
  const next = nextMatch(matches, match);
  if (!next) {
    if (!confirmed)
      throw new Refusal('notNow', 'confirm-final', { entryId: decided.winnerEntryId });
    return { matches: [decided], ...crown(state, decided.winnerEntryId) };
  }

  const waiting = matches.filter((other) => other !== match && !other.winnerEntryId);
  return {
    tournament: { ...tournament, currentRound: Math.min(...waiting.map(({ round }) => round)) },
    matches: [decided, withWinnerOf(decided, next)],
  };
}

/** The game that a scored match puts to its losers for approval. */
export function gameOf({ tournament, entries }, match) {
  const teams = sidesOf(match).map((entryId) => entries.find(({ id }) => id === entryId));
  const [winners, losers] = match.scoreA > match.scoreB ? teams : teams.reverse();
  return {
    mode: tournament.mode,
    teamA: winners.playerIds,
    teamB: losers.playerIds,
    scoreA: Math.max(match.scoreA, match.scoreB),
    scoreB: Math.min(match.scoreA, match.scoreB),
    courtName: tournament.courtName,
    tournamentMatchId: match.id,
  };
}
