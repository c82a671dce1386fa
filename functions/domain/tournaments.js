// The rules of tournaments and their money are functions from current records to changes:
// `{ tournament, entries, removedEntries, matches, payments, payouts, pushes }`, each part optional.
import { teamSize } from './modes.js';
import { Refusal } from './refusal.js';
import { DAY, HOUR } from './time.js';

export const STATUSES = ['Open', 'Live', 'Completed', 'Cancelled'];
export const UNFINISHED = ['Open', 'Live'];
export const FINISHED = ['Completed', 'Cancelled'];
export const ENTRY_TYPES = ['free', 'cash'];
export const BRACKET_SIZES = [4, 8, 16, 32];
export const MAX_HOSTED = 20;
export const ABANDONED_AFTER = 30 * DAY;
const START_WINDOW = { behind: HOUR, ahead: 730 * DAY };

export const isCash = (tournament) => tournament.entryType === 'cash';

export const isShortHanded = ({ mode }, { playerIds }) => playerIds.length < teamSize(mode);

/** `signsOfLife` are its start time, and the times at which its bracket changed. */
export const isAbandoned = ({ status }, signsOfLife, now) =>
  UNFINISHED.includes(status) && now - Math.max(...signsOfLife) >= ABANDONED_AFTER;

export function requireStatus(tournament, ...allowed) {
  if (allowed.includes(tournament.status)) return;
  throw new Refusal('notNow', `tournament-${tournament.status.toLowerCase()}`);
}

export function requireHost(tournament, playerId) {
  if (tournament.hostId !== playerId) throw new Refusal('denied', 'not-tournament-host');
}

export const tournamentPush = (tournament, type, to, actorId = null) => ({
  type: `tournaments:push.${type}`,
  to: to.filter((playerId) => playerId !== actorId),
  actorId,
  link: `/tournaments/${tournament.id}`,
  params: { name: tournament.name },
});

export function newTournament({ startsAt, ...details }, now) {
  if (startsAt < now - START_WINDOW.behind || startsAt > now + START_WINDOW.ahead) {
    throw new Refusal('invalid', 'start-out-of-range', { field: 'startsAt' });
  }
  return {
    ...details,
    startsAt: new Date(startsAt),
    status: 'Open',
    prizeCents: 0,
    teams: [],
    playerIds: [],
    currentRound: null,
    championEntryId: null,
  };
}

/**
 * The tournament as its paid entries make it. It lists them in the order in which they paid, so that
 * one read shows the field.
 */
export function withEntries(tournament, entries) {
  const paid = new Map(entries.filter((entry) => entry.paid).map((entry) => [entry.id, entry]));
  const order = new Set([...tournament.teams.map(({ entryId }) => entryId), ...paid.keys()]);
  const field = [...order].flatMap((entryId) => paid.get(entryId) ?? []);
  return {
    ...tournament,
    teams: field.map(({ id, captainId }) => ({ entryId: id, captainId })),
    playerIds: field.flatMap(({ playerIds }) => playerIds),
    prizeCents: field.length * tournament.entryFeeCents,
  };
}

export const hasRoom = ({ status, teams, maxTeams }) =>
  status === 'Open' && teams.length < maxTeams;

export const captainOf = ({ teams }, entryId) =>
  teams.find((team) => team.entryId === entryId)?.captainId;
