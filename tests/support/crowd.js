import { randomUUID } from 'node:crypto';
import { transact } from '../../functions/lib/firestore.js';
import { playerRef } from '../../functions/players/refs.js';
import { reindex } from '../../functions/search/nameIndex.js';

const PLAYERS_PER_WRITE = 100;

export const aStranger = (displayName) => ({
  id: randomUUID(),
  displayName,
  city: 'Reno',
  cityKey: 'reno',
  state: 'NV',
  country: 'US',
});

/** Stores and indexes players who can be found, and have no sign-in. */
export async function plantCrowd(players) {
  for (let start = 0; start < players.length; start += PLAYERS_PER_WRITE) {
    const after = players.slice(start, start + PLAYERS_PER_WRITE);
    await transact((transaction) => {
      for (const player of after) transaction.create(playerRef(player.id), player);
      return reindex(transaction, { after });
    });
  }
}
