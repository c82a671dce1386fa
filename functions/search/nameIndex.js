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

const readKeys = (ids) => db().getAll(...ids.map((id) => keyDocuments().doc(id)));

// A key's document maps player ids to one string each, which decodes faster than a map would.
const pack = ({ displayName, home }) => `${displayName}\n${home}`;

export const entriesOfKey = (snapshot) =>
  Object.entries(snapshot.get('players') ?? {}).map(([playerId, packed]) => {
    const [displayName, home] = packed.split('\n');
    return { playerId, displayName, home };
  });

const putInKey = (writer, ref, playerId, value) =>
  writer.set(ref, { players: { [playerId]: value } }, { merge: true });

export const removeFromKey = (writer, ref, playerId) =>
  putInKey(writer, ref, playerId, FieldValue.delete());

/**
 * Moves a player's place in the index from the profile `before` to the one `after`. Either can be
 * null. Keys are read outside the transaction and written blind, so namesakes never wait for each
 * other, at the price of a key sometimes passing its capacity by a few.
 */
export async function reindexPlayer(transaction, before, after) {
  const [old, entry] = [before, after].map((player) => player && entryOf(player));
  if (isDeepStrictEqual(old, entry)) return;

  const { playerId } = entry ?? old;
  const [oldIds, newIds] = [old, entry].map((one) => (one ? keyIdsOf(one) : []));
  for (const key of await readKeys([...new Set([...oldIds, ...newIds])])) {
    const players = key.get('players') ?? {};
    const isListed = playerId in players;
    if (!newIds.includes(key.id)) {
      if (isListed) removeFromKey(transaction, key.ref, playerId);
    } else if (isListed || Object.keys(players).length < KEY_CAPACITY) {
      if (players[playerId] !== pack(entry)) putInKey(transaction, key.ref, playerId, pack(entry));
    }
  }

  if (entry) transaction.set(nameRows().doc(playerId), { ...entry, position: positionOf(entry) });
  else transaction.delete(nameRows().doc(playerId));
}

/** The stored index as `findPage` reads it, for one searcher. */
export const storedIndex = (searcherId) => ({
  async searcherHome() {
    const searcher = dataOf(await playerRef(searcherId).get());
    if (!searcher) throw denied('no-profile');
    return entryOf(searcher).home;
  },

  listedUnder: async (keys) => (await readKeys(keys.map(idOfKey))).flatMap(entriesOfKey),

  async between(after, before, limit) {
    const stretch = nameRows().orderBy('position').startAfter(after).endBefore(before).limit(limit);
    return (await stretch.get()).docs.map((row) => row.data());
  },
});
