import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { entryOf, positionOf } from '../domain/search/entries.js';
import { KEY_CAPACITY, keysOfEntry } from '../domain/search/keys.js';
import { db } from '../lib/admin.js';
import { collection, dataOf } from '../lib/firestore.js';
import { denied } from '../lib/refusals.js';
import { playerRef } from '../players/refs.js';

export const nameRows = () => collection('searchNames');
export const keyDocuments = () => collection('searchKeys');

// Hashed, since a key may hold characters that a document id can't.
const idOfKey = (key) => createHash('sha256').update(key).digest('hex').slice(0, 24);
export const keyIdsOf = (entry) => keysOfEntry(entry).map(idOfKey);

const keyRef = (id) => keyDocuments().doc(id);

// A key's document maps player ids to one string each, which decodes faster than a map would.
const pack = ({ displayName, home }) => `${displayName}\n${home}`;

export const entriesOfKey = (snapshot) =>
  Object.entries(snapshot.get('players') ?? {}).map(([playerId, packed]) => {
    const [displayName, home] = packed.split('\n');
    return { playerId, displayName, home };
  });

/** For each key's id, what it should hold of each player: their packed entry, or undefined. */
function wantedByKey(leaving, joining) {
  const wanted = new Map();
  const want = (entry, packed) => {
    for (const id of keyIdsOf(entry))
      wanted.set(id, { ...wanted.get(id), [entry.playerId]: packed });
  };
  for (const entry of leaving) want(entry, undefined);
  for (const entry of joining) want(entry, pack(entry));
  return wanted;
}

/** Writes what is `wanted` of a key's snapshot, as far as it differs and there is room. */
export function editKey(transaction, key, wanted) {
  const listed = key.get('players') ?? {};
  const changes = Object.entries(wanted).filter(([id, packed]) => listed[id] !== packed);
  const room = Math.max(0, KEY_CAPACITY - Object.keys(listed).length);
  const newcomers = changes.filter(([id]) => !(id in listed));
  const edits = [...changes.filter(([id]) => id in listed), ...newcomers.slice(0, room)];

  const merge = (fields) => transaction.set(key.ref, fields, { merge: true });
  if (newcomers.length > room && !key.get('hasOverflowed')) merge({ hasOverflowed: true });
  if (edits.length === 0) return;
  merge({ players: Object.fromEntries(edits.map(([id, to]) => [id, to ?? FieldValue.delete()])) });
}

/**
 * Replaces the profiles `before` in the index with those `after`. Keys are read outside the
 * transaction and written blind, so namesakes never make each other retry, at the price of a key
 * sometimes passing its capacity by a few.
 */
export async function reindex(transaction, { before = [], after = [] }) {
  const [leaving, joining] = [before.map(entryOf), after.map(entryOf)];
  if (isDeepStrictEqual(leaving, joining)) return;

  const wanted = wantedByKey(leaving, joining);
  const keys = await db().getAll(...[...wanted.keys()].map(keyRef));
  for (const key of keys) editKey(transaction, key, wanted.get(key.id));
  for (const { playerId } of leaving) transaction.delete(nameRows().doc(playerId));
  for (const entry of joining) {
    transaction.set(nameRows().doc(entry.playerId), { ...entry, position: positionOf(entry) });
  }
}

/** The stored index as `findPage` reads it, for one searcher. */
export const storedIndex = (searcherId) => ({
  async lookUp(keys) {
    const [searcher, ...read] = await db().getAll(
      playerRef(searcherId),
      ...keys.map(idOfKey).map(keyRef),
    );
    if (!searcher.exists) throw denied('no-profile');
    return {
      home: entryOf(dataOf(searcher)).home,
      entries: read.flatMap(entriesOfKey),
      wholeKeys: keys.filter((_, index) => !read[index].get('hasOverflowed')),
    };
  },

  async between(after, before, limit) {
    const stretch = nameRows().orderBy('position').startAfter(after).endBefore(before).limit(limit);
    return (await stretch.get()).docs.map((row) => row.data());
  },
});
