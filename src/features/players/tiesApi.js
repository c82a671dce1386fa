import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { serverTimestamp } from 'firebase/firestore';
import { changeNow, liveDoc } from '../../lib/firestore.js';
import { keptOnDevice, queryClient } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { showError } from '../../lib/toast.js';

const tieId = (playerId) => `${myId()}_${playerId}`;

/** Whether the collection at `path` holds your tie to a player. */
export const tieQuery = (path, playerId) => ({
  queryKey: [path, playerId],
  ...liveDoc([path, tieId(playerId)]),
  enabled: Boolean(playerId) && playerId !== myId(),
  select: Boolean,
});

const saveTie = ({ path, from, to }, playerId, isWanted) =>
  changeNow([path, tieId(playerId)], async (transaction, ref) => {
    if ((await transaction.get(ref)).exists() === isWanted) return;
    if (!isWanted) transaction.delete(ref);
    else transaction.set(ref, { [from]: myId(), [to]: playerId, createdAt: serverTimestamp() });
  });

/**
 * Your follow or block of a player. `isTied` changes with the tap and goes back if the save fails.
 * Taps are saved in order, so the last one stands.
 */
export function useTie(kind, playerId, onSaved) {
  const options = { ...tieQuery(kind.path, playerId), ...keptOnDevice };
  const mutationKey = options.queryKey;
  const { data: isSaved } = useQuery(options);
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    mutationFn: (isWanted) => saveTie(kind, playerId, isWanted),
    onSuccess: (_, isWanted) => {
      queryClient.setQueryData(options.queryKey, isWanted ? { id: tieId(playerId) } : null);
      onSaved(isWanted);
    },
    onError: showError,
  });
  const unsaved = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return { isTied: unsaved.at(-1) ?? isSaved, setTied: mutate, isSaving: unsaved.length > 0 };
}
