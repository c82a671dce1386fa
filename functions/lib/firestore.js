import { GrpcStatus } from 'firebase-admin/firestore';
import { db } from './admin.js';

const PAGE_SIZE = 200;

export const collection = (path) => db().collection(path);
export const doc = (path, id) => collection(path).doc(id);

// When a read loses a race for a lock, the SDK repeats it inside the aborted transaction. It then
// takes the emulator's answer for a bad request, and would give up instead of starting again.
function rethrowLostRace(error) {
  if (/Transaction is invalid or closed/.test(error.message)) error.code = GrpcStatus.ABORTED;
  throw error;
}

export const transact = (work) =>
  db().runTransaction((transaction) => work(transaction).catch(rethrowLostRace), {
    maxAttempts: 10,
  });

/** A snapshot's fields with its id, or null where there is no such document. */
export const dataOf = (snapshot) =>
  snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;

/** Creates a document, and leaves it alone if an earlier delivery already did. */
export async function createOnce(ref, data) {
  try {
    await ref.create(data);
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}

/** Yields a query's snapshots a page at a time, so that any size of result fits in memory. */
export async function* pagesOf(query, size = PAGE_SIZE) {
  let { docs } = await query.limit(size).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < size) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(size).get());
  }
}

export async function deleteAll(query) {
  for await (const page of pagesOf(query)) {
    const batch = db().batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}
