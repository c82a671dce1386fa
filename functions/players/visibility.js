import { dataOf } from '../lib/firestore.js';
import { blockRef, playerRef } from './refs.js';

/** The profiles of those `playerIds` that exist, are someone else, and haven't blocked the viewer. */
export async function readVisiblePlayers(reader, viewerId, playerIds) {
  const ids = playerIds.filter((playerId) => playerId !== viewerId);
  if (ids.length === 0) return [];
  const blockRefs = ids.map((playerId) => blockRef(playerId, viewerId));
  const read = await reader.getAll(...ids.map(playerRef), ...blockRefs);
  const [players, blocks] = [read.slice(0, ids.length), read.slice(ids.length)];
  return players.filter(({ exists }, index) => exists && !blocks[index].exists).map(dataOf);
}
