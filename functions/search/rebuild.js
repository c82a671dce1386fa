import { entryOf } from '../domain/search/entries.js';
import { collection, dataOf, pagesOf, transact } from '../lib/firestore.js';
import { playerRef } from '../players/refs.js';
import { editKey, entriesOfKey, keyDocuments, keyIdsOf, nameRows, reindex } from './nameIndex.js';

const PLAYERS_PER_TRANSACTION = 50;
const KEYS_PER_PAGE = 2000;

/** Runs `work` in a transaction with those players that still exist, as they are now. */
const withCurrent = (playerIds, work) =>
  transact(async (transaction) => {
    const players = await transaction.getAll(...playerIds.map(playerRef));
    return work(transaction, players.map(dataOf).filter(Boolean));
  });

async function indexPlayers(page, keysByPlayer) {
  await withCurrent(
    page.map(({ id }) => id),
    (transaction, after) => reindex(transaction, { after }),
  );
  // Joined, since one string a player takes far less memory than a set.
  for (const player of page) keysByPlayer.set(player.id, keyIdsOf(entryOf(dataOf(player))).join());
}

async function sweepNames(page, keysByPlayer) {
  for (const row of page.filter(({ id }) => !keysByPlayer.has(id))) {
    await withCurrent([row.id], (transaction, [player]) => {
      if (!player) transaction.delete(row.ref);
    });
  }
}

async function sweepKeys(page, keysByPlayer) {
  for (const key of page) {
    for (const { playerId } of entriesOfKey(key)) {
      if (keysByPlayer.get(playerId)?.includes(key.id)) continue;
      await withCurrent([playerId], (transaction, [player]) => {
        const belongs = player && keyIdsOf(entryOf(player)).includes(key.id);
        if (!belongs) editKey(transaction, key, { [playerId]: undefined });
      });
    }
  }
}

/**
 * Adds what the index lacks, then removes what doesn't belong, and yields `{ step, done, total }` on
 * the way. Search keeps working meanwhile, and players can join, rename and leave.
 */
export async function* rebuildIndex() {
  const keysByPlayer = new Map();
  const steps = [
    ['players', collection('players'), indexPlayers, PLAYERS_PER_TRANSACTION],
    ['names', nameRows(), sweepNames],
    ['keys', keyDocuments(), sweepKeys, KEYS_PER_PAGE],
  ];
  for (const [step, source, handle, pageSize] of steps) {
    const total = (await source.count().get()).data().count;
    let done = 0;
    for await (const page of pagesOf(source, pageSize)) {
      await handle(page, keysByPlayer);
      done += page.length;
      yield { step, done, total };
    }
  }
}
