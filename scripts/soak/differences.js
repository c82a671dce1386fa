import { isDeepStrictEqual } from 'node:util';
import { db } from '../../functions/lib/admin.js';
import { dataOf } from '../../functions/lib/firestore.js';

/** Every document in the collections of a name, by id. */
export async function storedIn(name) {
  const { docs } = await db().collectionGroup(name).get();
  return new Map(docs.map((snapshot) => [snapshot.id, dataOf(snapshot)]));
}

/** A list of one sentence if the two differ, and otherwise of none. */
export const differ = (what, actual, expected) =>
  isDeepStrictEqual(actual, expected)
    ? []
    : [`${what}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];

/** Compares the ids in a collection with those that the server acknowledged. */
export function differInIds(name, stored, acknowledgedIds) {
  const acknowledged = new Set(acknowledgedIds);
  const lost = [...acknowledged].filter((id) => !stored.has(id));
  const extra = [...stored.keys()].filter((id) => !acknowledged.has(id));
  return [...differ(`${name} lost`, lost, []), ...differ(`${name} never sent`, extra, [])];
}
