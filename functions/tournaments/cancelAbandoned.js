import { cancel } from '../domain/hosting.js';
import { ABANDONED_AFTER, UNFINISHED, isAbandoned } from '../domain/tournaments.js';
import { collection } from '../lib/firestore.js';
import { sweep } from '../lib/sweep.js';
import { commit, readTournament, recordsOf } from './records.js';

const longStarted = (now) =>
  collection('tournaments')
    .where('status', 'in', UNFINISHED)
    .where('startsAt', '<=', new Date(now - ABANDONED_AFTER))
    .orderBy('startsAt');

// Read again, since the host may have come back after the query.
const cancelIfAbandoned = ({ id: tournamentId }, now) =>
  commit(async (transaction) => {
    const state = await readTournament(transaction, tournamentId, 'entries');
    const matches = await transaction.get(recordsOf(tournamentId, 'matches').select());
    const bracketChanges = matches.docs.map(({ updateTime }) => updateTime.toMillis());
    const signsOfLife = [state.tournament.startsAt.toMillis(), ...bracketChanges];
    return isAbandoned(state.tournament, signsOfLife, now) ? cancel(state) : {};
  });

/** Only a host can end a tournament. One who walks away must not hold its fees and players for ever. */
export const cancelAbandoned = sweep('every 24 hours', longStarted, cancelIfAbandoned);
