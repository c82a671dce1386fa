import { where } from 'firebase/firestore';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { pagedList } from '../../lib/firestore.js';
import { refresh } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { forgetPerson, rememberPeople, useKnownStore } from './knownPeople.js';
import { useKnownLists } from './knownPeopleApi.js';
import { useTie } from './tiesApi.js';

const BLOCK = { path: 'blocks', from: 'blockerId', to: 'blockedId' };
// Enough to overfill a screen, or the second page would load with the first.
const PAGE_SIZE = 18;

export function useBlock(playerId) {
  const { isTied, setTied, isSaving } = useTie(BLOCK, playerId, (isBlocked) => {
    if (isBlocked) rememberPeople([playerId], 'blocked');
    else forgetPerson(playerId, 'blocked');
    refresh(['blocked']);
  });
  return { isBlocked: Boolean(isTied), setBlocked: setTied, isSaving };
}

export const useBlockedPlayers = () =>
  usePagedQuery({
    queryKey: ['blocked', 'all'],
    ...pagedList([BLOCK.path], PAGE_SIZE, where('blockerId', '==', myId())),
  });

/** A query of those `playerIds` that you have blocked. The device's own list answers it. */
export function useBlockedAmong(playerIds) {
  const blocked = useKnownStore(({ lists }) => lists.blocked);
  const data = blocked && playerIds.filter((playerId) => playerId in blocked);
  return { ...useKnownLists(), data };
}
