import { Refusal } from './refusal.js';
import { newTournament } from './tournaments.js';

const LISTS = ['entries', 'matches', 'payments', 'payouts'];

const merged = (records, changed = []) => [
  ...new Map([...records, ...changed].map((record) => [record.id, record])).values(),
];

/** One tournament's records, which the domain's changes are applied to as the server would. */
export function tournamentInMemory(details) {
  const defaults = {
    id: 'cup',
    hostId: 'host',
    name: 'Cup',
    startsAt: 0,
    mode: '1v1',
    maxTeams: 32,
  };
  const entryType = details.entryFeeCents > 0 ? 'cash' : 'free';
  const state = {
    tournament: newTournament({ ...defaults, entryType, ...details }, 0),
    ...Object.fromEntries(LISTS.map((list) => [list, []])),
  };
  let ids = 0;

  function apply(changes) {
    const removed = (changes.removedEntries ?? []).map(({ id }) => id);
    state.tournament = changes.tournament ?? state.tournament;
    for (const list of LISTS) state[list] = merged(state[list], changes[list]);
    state.entries = state.entries.filter(({ id }) => !removed.includes(id));
    return changes;
  }

  /** Applies what `decide` returns. If the rules refuse it, returns the reason instead. */
  function attempt(decide) {
    try {
      apply(decide());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return error.reason;
    }
  }

  return { state, apply, attempt, newId: () => `id${(ids += 1)}` };
}
