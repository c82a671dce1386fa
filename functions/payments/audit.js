import { moneyDifferences } from '../domain/moneyAudit.js';
import { db } from '../lib/admin.js';
import { collection, pagesOf } from '../lib/firestore.js';
import { readTournament } from '../tournaments/records.js';

export async function auditTournament(tournamentId) {
  const read = (transaction) =>
    readTournament(transaction, tournamentId, 'entries', 'payments', 'payouts');
  return moneyDifferences(await db().runTransaction(read, { readOnly: true }));
}

/** Every place where cents in and cents out differ, as `{ id, what, expected, actual }`. */
export async function auditMoney() {
  const differences = [];
  for await (const page of pagesOf(collection('tournaments').select())) {
    for (const { id } of page) differences.push(...(await auditTournament(id)));
  }
  return differences;
}
