import { db } from './admin.js';

/** Runs `read(moment)` against the database as it stood at one moment. It takes no locks. */
export const atOneMoment = (read) => db().runTransaction(read, { readOnly: true });

/** How many documents the `queries` match between them. */
export async function countAll(moment, queries) {
  const counts = await Promise.all(queries.map((query) => moment.get(query.count())));
  return counts.reduce((sum, counted) => sum + counted.data().count, 0);
}
