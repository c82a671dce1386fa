import { FieldValue } from 'firebase-admin/firestore';
import { crowdedOut, listingOf } from '../domain/search/known.js';
import { collection, dataOf, doc, pagesOf, transact } from '../lib/firestore.js';
import { playerRef } from '../players/refs.js';

export const listRef = (ownerId, kind) => doc('knownPeople', `${ownerId}_${kind}`);

/** Lists are read outside transactions and written blind, so one player's games never contend. */
export const readList = async (ownerId, kind) => ({
  ownerId,
  kind,
  people: (await listRef(ownerId, kind).get()).get('people') ?? {},
});

function writeList(writer, { ownerId, kind }, people, playerIds) {
  const list = { ownerId, kind, people: Object.fromEntries(people), playerIds };
  // A device asks only for the lists whose revision has passed that of its copy.
  const revision = FieldValue.increment(1);
  writer.set(listRef(ownerId, kind), { ...list, revision }, { merge: true });
}

export function removeFromList(writer, list, playerIds) {
  const people = playerIds.map((playerId) => [playerId, FieldValue.delete()]);
  writeList(writer, list, people, FieldValue.arrayRemove(...playerIds));
}

export function addToList(writer, list, players, at) {
  const playerIds = players.map(({ id }) => id);
  const leaving = crowdedOut(list.people, playerIds);
  if (leaving.length > 0) removeFromList(writer, list, leaving);
  const people = players.map((player) => [player.id, { ...listingOf(player), at }]);
  writeList(writer, list, people, FieldValue.arrayUnion(...playerIds));
}

/** Brings every list that holds a player up to date with their profile, or with its deletion. */
export async function refreshListings(playerId) {
  const holders = collection('knownPeople').where('playerIds', 'array-contains', playerId);
  for await (const page of pagesOf(holders.select())) {
    await transact(async (transaction) => {
      const player = dataOf(await transaction.get(playerRef(playerId)));
      const lists = await transaction.getAll(...page.map(({ ref }) => ref), {
        fieldMask: ['ownerId', 'kind', `people.${playerId}`],
      });
      for (const list of lists.map(dataOf).filter((one) => one?.people?.[playerId])) {
        if (player) addToList(transaction, list, [player], list.people[playerId].at);
        else removeFromList(transaction, list, [playerId]);
      }
    });
  }
}
