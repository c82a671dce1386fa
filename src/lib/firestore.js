import {
  Timestamp,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  setDoc,
  startAfter,
} from 'firebase/firestore';
import { reasonOf } from './errors.js';
import { db } from './firebase.js';
import { live } from './live.js';
import { request } from './request.js';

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

// With no connection, Firestore's memory cache reports whatever it has not seen as missing.
const liveFromServer = (target, read) =>
  live((onData, onError) =>
    onSnapshot(
      target(),
      { includeMetadataChanges: true },
      (snapshot) => snapshot.metadata.fromCache || onData(read(snapshot)),
      onError,
    ),
  );

/** `useQuery` options for a document that stays current. Your own writes show before they land. */
export const liveDoc = (path) => liveFromServer(() => docAt(path), dataOf);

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

/** Sets the given fields, and creates the document if need be. */
export const saveDoc = (path, fields) =>
  request(() => setDoc(docAt(path), fields, { merge: true }));

export const removeDoc = (path) => request(() => deleteDoc(docAt(path)));

/**
 * The outbox's write. It waits for as long as Firestore keeps trying. Create-only rules deny the
 * replay of a write that had already landed, which counts as sent.
 */
export async function createOnce(path, data) {
  try {
    await setDoc(docAt(path), data);
  } catch (error) {
    if (reasonOf(error) !== 'permission-denied' || !(await readDoc(path))) throw error;
  }
}
