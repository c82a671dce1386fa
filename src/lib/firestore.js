import {
  Timestamp,
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  runTransaction,
  setDoc,
  startAfter,
} from 'firebase/firestore';
import { isDenied } from './errors.js';
import { db } from './firebase.js';
import { live } from './live.js';
import { request } from './request.js';
import { watch } from './snapshots';

// A path is a list of segments. Each is escaped, since an id can come from a link.
const joined = (path) => path.map(encodeURIComponent).join('/');
const docAt = (path) => doc(db, joined(path));
const queryAt = (path, constraints) => query(collection(db, joined(path)), ...constraints);

/** Times become milliseconds, so that data is the same before and after a trip through storage. */
function plain(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(plain);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, plain(field)]));
}

const dataOf = (snapshot) =>
  snapshot.exists()
    ? { ...plain(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id }
    : null;
const rowsOf = ({ docs }) => docs.map(dataOf);

/** A document with its `id`, or null. */
export const readDoc = (path) => request(() => getDocFromServer(docAt(path))).then(dataOf);

const fetchList = (path, constraints) =>
  request(() => getDocsFromServer(queryAt(path, constraints)));

export const readList = (path, ...constraints) => fetchList(path, constraints).then(rowsOf);

const liveFromServer = (target, read) =>
  live((onData, onError) => watch(target(), (snapshot) => onData(read(snapshot)), onError));

/** `useQuery` options for a document that stays current. Your own writes show before they land. */
export const liveDoc = (path, trim = (data) => data) =>
  liveFromServer(
    () => docAt(path),
    (snapshot) => trim(dataOf(snapshot)),
  );

/** `useQuery` options for a list that stays current. Your own writes show before they land. */
export const liveList = (path, ...constraints) =>
  liveFromServer(() => queryAt(path, constraints), rowsOf);

/** `useInfiniteQuery` options whose pages are `{ rows, nextCursor }`. */
export const pagedList = (path, pageSize, ...constraints) => ({
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }) => nextCursor,
  queryFn: async ({ pageParam }) => {
    const page = [...(pageParam ? [startAfter(pageParam)] : []), limit(pageSize)];
    const snapshot = await fetchList(path, [...constraints, ...page]);
    return { rows: rowsOf(snapshot), nextCursor: snapshot.docs[pageSize - 1] };
  },
});

/** Sets the given fields. The change shows at once, and can still land after a timeout. */
export const saveDoc = (path, fields) =>
  request(() => setDoc(docAt(path), fields, { merge: true }));

/**
 * Runs `change(transaction, ref)` on one document. Unlike a plain write, a transaction isn't
 * queued for when the signal returns. One that times out may still have landed.
 */
export const changeNow = (path, change, options) =>
  request(() =>
    runTransaction(db, async (transaction) => change(transaction, docAt(path)), options),
  );

// With nothing read there is no conflict to retry.
const writeNow = (path, write) => changeNow(path, write, { maxAttempts: 1 });

export const saveNow = (path, fields) =>
  writeNow(path, (transaction, ref) => void transaction.set(ref, fields, { merge: true }));

export const removeDoc = (path) =>
  writeNow(path, (transaction, ref) => void transaction.delete(ref));

/** Create-only rules deny the replay of a write that had already landed, which counts as sent. */
const unlessCreated = (path) => async (error) => {
  if (!isDenied(error) || !(await readDoc(path))) throw error;
};

export const createNow = (path, data) => saveNow(path, data).catch(unlessCreated(path));

/** The outbox's write. It waits for as long as Firestore keeps trying. */
export const createOnce = (path, data) => setDoc(docAt(path), data).catch(unlessCreated(path));
