import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { collection, dataOf, doc, transact } from '../lib/firestore.js';
import { atOneMoment } from '../lib/moment.js';
import { denied, notFound } from '../lib/refusals.js';
import { sendPush } from '../notifications/push.js';
import { accountRef, playerRef } from '../players/refs.js';

const COLLECTIONS = {
  tournament: 'tournaments',
  entries: 'tournamentEntries',
  matches: 'tournamentMatches',
  payments: 'payments',
  payouts: 'payouts',
};

export const recordsOf = (tournamentId, part) =>
  collection(COLLECTIONS[part]).where('tournamentId', '==', tournamentId);

/** A tournament with the named lists of its records: entries, matches, payments or payouts. */
export async function readTournament(transaction, tournamentId, ...parts) {
  const state = { tournament: dataOf(await transaction.get(doc('tournaments', tournamentId))) };
  if (!state.tournament) throw notFound('no-tournament');
  for (const part of parts) {
    state[part] = (await transaction.get(recordsOf(tournamentId, part))).docs.map(dataOf);
  }
  return state;
}

/** The same as of one moment, without locking anything. */
export const viewTournament = (tournamentId, ...parts) =>
  atOneMoment((moment) => readTournament(moment, tournamentId, ...parts));

export const hostedBy = (hostId, statuses) =>
  collection('tournaments')
    .where('hostId', '==', hostId)
    .where('status', 'in', statuses)
    .orderBy('startsAt', 'desc');

/** Deletion starts with the account, so a transaction that reads it can't be overtaken by one. */
export async function hasAccount(transaction, { id, authId }) {
  return (await transaction.get(accountRef(authId))).get('playerId') === id;
}

export async function requireLivePlayer(transaction, playerId) {
  const player = dataOf(await transaction.get(playerRef(playerId)));
  if (!player || !(await hasAccount(transaction, player))) throw denied('no-profile');
}

function write(transaction, changes) {
  for (const [part, path] of Object.entries(COLLECTIONS)) {
    for (const record of [changes[part] ?? []].flat()) {
      transaction.set(doc(path, record.id), { createdAt: FieldValue.serverTimestamp(), ...record });
    }
  }
  for (const { id } of changes.removedEntries ?? []) {
    transaction.delete(doc(COLLECTIONS.entries, id));
  }
}

/** Writes the changes that `decide(transaction)` returns, all or none, and then sends their pushes. */
export async function commit(decide) {
  const changes = await transact(async (transaction) => {
    const decided = await decide(transaction);
    write(transaction, decided);
    return decided;
  });
  const { pushes = [] } = changes;
  await Promise.all(pushes.map((push) => sendPush({ ...push, event: randomUUID() })));
  return changes;
}
