import { MINUTE } from '../domain/time.js';
import { transact } from '../lib/firestore.js';
import { playerRef } from '../players/refs.js';
import { readVisiblePlayers } from '../players/visibility.js';
import { addToList, readList } from './knownLists.js';

// A lively chat would otherwise rewrite two lists with every message.
const FRESH_FOR = 5 * MINUTE;

async function note(ownerId, relation, playerIds) {
  const now = Date.now();
  const list = await readList(ownerId, relation);
  const isFresh = (playerId) => list.people[playerId]?.at > now - FRESH_FOR;
  const dueIds = playerIds.filter((playerId) => playerId !== ownerId && !isFresh(playerId));
  if (dueIds.length === 0) return;

  await transact(async (transaction) => {
    const owner = await transaction.get(playerRef(ownerId));
    const met = await readVisiblePlayers(transaction, ownerId, dueIds);
    if (owner.exists && met.length > 0) addToList(transaction, list, met, now);
  });
}

const noteEach = (ownerIds, relation, playerIds) =>
  Promise.all(ownerIds.map((ownerId) => note(ownerId, relation, playerIds)));

/** Until a game is Verified it is only its submitter's word, so only they come to know the rest. */
export async function notePlayed({ status, submittedBy, teamA, teamB }) {
  const playerIds = [...teamA, ...teamB];
  const ownerIds = { Pending: [submittedBy], Verified: playerIds }[status] ?? [];
  await noteEach(ownerIds, 'played', playerIds);
}

export const noteMessaged = (memberIds) => noteEach(memberIds, 'messaged', memberIds);
