import { teamSize } from './modes.js';
import { newCharge, newRefund } from './payments.js';
import { Refusal } from './refusal.js';
import { hasRoom, isCash, requireStatus, tournamentPush, withEntries } from './tournaments.js';

// An unpaid entry holds no place, so this is what bounds a tournament's entries.
const MAX_UNPAID = 32;

/** Only a paid entry is refunded here. A charge that succeeds after its entry is gone refunds itself. */
export const refundsFor = (tournament, entries) =>
  entries
    .filter(({ paid }) => paid && isCash(tournament))
    .map((entry) => newRefund(tournament, entry));

const others = (entries, entry) => entries.filter(({ id }) => id !== entry.id);

const saved = ({ tournament, entries }, entry) => ({
  tournament: withEntries(tournament, [...others(entries, entry), entry]),
  entries: [entry],
});

function requireUnentered(entries, playerIds) {
  const taken = entries.flatMap((entry) => entry.playerIds);
  const playerId = playerIds.find((id) => taken.includes(id));
  if (playerId) throw new Refusal('notNow', 'already-entered', { playerId });
}

function openEntry({ tournament, entries }, entryId) {
  requireStatus(tournament, 'Open');
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) throw new Refusal('notFound', 'no-entry');
  return entry;
}

/** Gives an entry its place. */
export const admit = (state, entry) => ({
  ...saved(state, { ...entry, paid: true }),
  pushes: [tournamentPush(state.tournament, 'entered', entry.playerIds, entry.captainId)],
});

/** Enters a full team. A cash entry waits, unpaid, for its charge. A repeat finds the first entry. */
export function enter(state, { entryId, captainId, teammateIds, methodId }) {
  const { tournament, entries } = state;
  const playerIds = [captainId, ...teammateIds];
  const size = teamSize(tournament.mode);
  if (playerIds.length !== size || new Set(playerIds).size !== size) {
    throw new Refusal('invalid', 'entry-team-size', { field: 'teammateIds', size });
  }
  const earlier = entries.find((entry) => entry.playerIds.join() === playerIds.join());
  if (earlier) return { entryId: earlier.id };

  requireStatus(tournament, 'Open');
  requireUnentered(entries, playerIds);
  if (!hasRoom(tournament)) throw new Refusal('notNow', 'tournament-full');
  if (entries.length - tournament.teams.length >= MAX_UNPAID) throw new Refusal('busy', 'busy');

  const entry = { id: entryId, tournamentId: tournament.id, captainId, playerIds, paid: false };
  return isCash(tournament)
    ? { entryId, entries: [entry], payments: [newCharge(tournament, entry, methodId)] }
    : { entryId, ...admit(state, entry) };
}

export function withdraw(state, { entryId, actorId }) {
  const { tournament, entries } = state;
  const entry = openEntry(state, entryId);
  if (![entry.captainId, tournament.hostId].includes(actorId)) {
    throw new Refusal('denied', 'not-captain');
  }
  return {
    tournament: withEntries(tournament, others(entries, entry)),
    removedEntries: [entry],
    payments: refundsFor(tournament, [entry]),
    pushes: [tournamentPush(tournament, 'withdrawn', entry.playerIds, actorId)],
  };
}

/** A teammate leaves. The entry keeps its place, short-handed until the captain fills it. */
export function backOut(state, { entryId, actorId }) {
  const entry = openEntry(state, entryId);
  if (actorId === entry.captainId || !entry.playerIds.includes(actorId)) {
    throw new Refusal('denied', 'not-teammate');
  }
  return {
    ...saved(state, { ...entry, playerIds: entry.playerIds.filter((id) => id !== actorId) }),
    pushes: [tournamentPush(state.tournament, 'backedOut', [entry.captainId], actorId)],
  };
}

/** The captain brings a player in, for `outId` or for a teammate who has backed out. */
export function replacePlayer(state, { entryId, actorId, inId, outId }) {
  const { tournament, entries } = state;
  const entry = openEntry(state, entryId);
  if (actorId !== entry.captainId) throw new Refusal('denied', 'not-captain');
  const staying = entry.playerIds.filter((id) => id === actorId || id !== outId);
  if (staying.length === teamSize(tournament.mode)) throw new Refusal('notNow', 'entry-complete');
  requireUnentered(entries, [inId]);

  const leaving = entry.playerIds.filter((id) => !staying.includes(id));
  return {
    ...saved(state, { ...entry, playerIds: [...staying, inId] }),
    pushes: [
      tournamentPush(tournament, 'entered', [inId], actorId),
      tournamentPush(tournament, 'replaced', leaving, actorId),
    ],
  };
}
