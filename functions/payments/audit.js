import { moneyDifferences } from '../domain/moneyAudit.js';
import { collection, pagesOf } from '../lib/firestore.js';
import { viewTournament } from '../tournaments/records.js';

export const auditTournament = async (tournamentId) =>
  moneyDifferences(await viewTournament(tournamentId, 'entries', 'payments', 'payouts'));

/** Every place where cents in and cents out differ, as `{ id, what, expected, actual }`. */
export async function auditMoney() {
  const differences = [];
  for await (const page of pagesOf(collection('tournaments').select())) {
    for (const { id } of page) differences.push(...(await auditTournament(id)));
  }
  return differences;
}
