import { randomUUID } from 'node:crypto';
import { withdraw } from '../domain/entries.js';
import { cancel, gameOf, recordResult, start } from '../domain/hosting.js';
import {
  MAX_HOSTED,
  UNFINISHED,
  isCash,
  newTournament,
  requireHost,
} from '../domain/tournaments.js';
import { createTournamentGame, prepareTournamentGameCancel } from '../games/tournamentGames.js';
import { overLimit } from '../lib/refusals.js';
import { requirePayments } from '../payments/PaymentService.js';
import { commit, hostedBy, readTournament, requireLivePlayer } from './records.js';

const hasDetails = (tournament, { startsAt, ...others }) =>
  tournament.startsAt.toMillis() === startsAt &&
  Object.entries(others).every(([field, value]) => tournament[field] === value);

/** Resolves to the tournament's id. A form that is sent again after a lost reply gets the same one. */
export async function createTournament(hostId, details) {
  if (isCash(details)) requirePayments();
  const tournament = newTournament({ ...details, id: randomUUID(), hostId }, Date.now());

  const { earlier } = await commit(async (transaction) => {
    await requireLivePlayer(transaction, hostId);
    const { docs: running } = await transaction.get(hostedBy(hostId, UNFINISHED).limit(MAX_HOSTED));
    const earlier = running.find((one) => hasDetails(one.data(), details));
    if (earlier) return { earlier };
    if (running.length >= MAX_HOSTED)
      throw overLimit('too-many-tournaments', { limit: MAX_HOSTED });
    return { tournament };
  });
  return (earlier ?? tournament).id;
}

/** Something that only a tournament's own host may do to it. */
const hostAction =
  (decide) =>
  async (hostId, { tournamentId, ...input }) => {
    await commit(async (transaction) => {
      const state = await readTournament(transaction, tournamentId, 'entries', 'matches');
      requireHost(state.tournament, hostId);
      return decide(state, input, transaction);
    });
    return tournamentId;
  };

export const withdrawEntry = hostAction((state, { entryId }) =>
  withdraw(state, { entryId, actorId: state.tournament.hostId }),
);

export const startTournament = hostAction((state) => start(state, randomUUID));

export const cancelTournament = hostAction(cancel);

/** Advances the bracket, and replaces the match's game, in one transaction. */
export const enterResult = hostAction(async (state, result, transaction) => {
  const changes = recordResult(state, result);
  if (!changes.matches) return changes;

  const [match, ...later] = changes.matches;
  if (match.gameId) {
    const cancelEarlierGame = await prepareTournamentGameCancel(transaction, match.gameId);
    cancelEarlierGame();
  }
  const gameId =
    match.decidedBy === 'score' ? createTournamentGame(transaction, gameOf(state, match)) : null;
  return { ...changes, matches: [{ ...match, gameId }, ...later] };
});
