import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore';
import { pagedList, readList } from '../../lib/firestore.js';
import { keptOnDevice, queryClient } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { forgetPerson, rememberPeople } from './knownPeople.js';
import { useTie } from './tiesApi.js';

const BLOCK = { path: 'blocks', from: 'blockerId', to: 'blockedId' };
const PAGE_SIZE = 15;
// The most values that Firestore takes in one `in` filter.
const IDS_PER_QUERY = 30;

const areMine = () => where('blockerId', '==', myId());

export function useBlock(playerId) {
  const { isTied, setTied, isSaving } = useTie(BLOCK, playerId, (isBlocked) => {
    if (isBlocked) rememberPeople([playerId], 'blocked');
    else forgetPerson(playerId, 'blocked');
    queryClient.invalidateQueries({ queryKey: ['blocked'] });
  });
  return { isBlocked: Boolean(isTied), setBlocked: setTied, isSaving };
}

export const useBlockedPlayers = () =>
  useInfiniteQuery({
    queryKey: ['blocked', 'all'],
    ...pagedList([BLOCK.path], PAGE_SIZE, areMine()),
  });

async function readBlockedAmong(playerIds) {
  if (playerIds.length === 0) return [];
  const some = playerIds.slice(0, IDS_PER_QUERY);
  const [blocks, others] = await Promise.all([
    readList([BLOCK.path], areMine(), where('blockedId', 'in', some), limit(some.length)),
    readBlockedAmong(playerIds.slice(IDS_PER_QUERY)),
  ]);
  return [...blocks.map(({ blockedId }) => blockedId), ...others];
}

/** A query of those `playerIds` that you have blocked. */
export const useBlockedAmong = (playerIds) =>
  useQuery({
    queryKey: ['blocked', 'among', [...playerIds].sort()],
    queryFn: () => readBlockedAmong(playerIds),
    ...keptOnDevice,
  });
