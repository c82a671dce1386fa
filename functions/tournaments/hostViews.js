import { FINISHED, MAX_HOSTED, UNFINISHED, requireHost } from '../domain/tournaments.js';
import { db } from '../lib/admin.js';
import { dataOf } from '../lib/firestore.js';
import { playerRef } from '../players/refs.js';
import { hostedBy, viewTournament } from './records.js';

async function namesOf(playerIds) {
  const players = await db().getAll(...playerIds.map(playerRef), { fieldMask: ['displayName'] });
  return new Map(players.map((player) => [player.id, player.get('displayName')]));
}

/** Every tournament that a host is running, and then their latest finished ones. */
export async function listHosted(hostId) {
  const [names, ...lists] = await Promise.all([
    namesOf([hostId]),
    ...[UNFINISHED, FINISHED].map((statuses) => hostedBy(hostId, statuses).limit(MAX_HOSTED).get()),
  ]);
  return {
    hostName: names.get(hostId),
    tournaments: lists.flatMap(({ docs }) => docs.map(dataOf)),
  };
}

/** A host's own tournament with its entries, its matches and its players' `names` by id. */
export async function readHosted(hostId, tournamentId) {
  const state = await viewTournament(tournamentId, 'entries', 'matches');
  requireHost(state.tournament, hostId);
  return { ...state, names: await namesOf([hostId, ...state.tournament.playerIds]) };
}
