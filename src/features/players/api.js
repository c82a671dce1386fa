import { MINUTE } from '@basketball/functions/domain/time.js';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '../../lib/call.js';
import { liveDoc, readDoc, saveNow } from '../../lib/firestore.js';
import { keptOnDevice, queryClient, refresh } from '../../lib/queryClient.js';
import { myId, useMyId } from '../../lib/session.js';
import { MediaStore } from '../../services/MediaStore.js';

/** Profiles are kept on the device, where someone's position would outlive their sharing it. */
function withoutOthersPosition(player) {
  if (!player || player.id === myId()) return player;
  const { lat: _lat, lng: _lng, ...profile } = player;
  return profile;
}

/** A player's document, or null once they have deleted their account. */
export const playerQuery = (playerId) => ({
  queryKey: ['player', playerId],
  queryFn: () => readDoc(['players', playerId]).then(withoutOthersPosition),
  enabled: Boolean(playerId),
  staleTime: 5 * MINUTE,
  ...keptOnDevice,
});

export const usePlayer = (playerId) => useQuery(playerQuery(playerId));
export const usePlayers = (playerIds) => useQueries({ queries: playerIds.map(playerQuery) });

/** Follows a player's document, and passes each change on to every row that names them. */
export function useLivePlayer(playerId) {
  const query = useQuery({
    queryKey: ['livePlayer', playerId],
    initialData: () => queryClient.getQueryData(playerQuery(playerId).queryKey),
    ...liveDoc(['players', playerId], withoutOthersPosition),
    ...keptOnDevice,
  });
  const current = query.isFetchedAfterMount ? query.data : undefined;
  useEffect(() => {
    queryClient.setQueryData(playerQuery(playerId).queryKey, current);
  }, [playerId, current]);
  return query;
}

export const useMe = () => useLivePlayer(useMyId());

export const createProfile = (profile) => call('createProfile', profile);

export async function updateProfile(changes) {
  await call('updateProfile', changes);
  // Boards, Nearby and search all depend on a player's name, home and position.
  refresh(['directory']);
}

/** Replaces a player's photo with `file`, or removes it when that is null. */
export async function savePhoto({ id, photoUrl: oldUrl }, file) {
  const photoUrl = file && (await MediaStore.upload(file));
  await saveNow(['players', id], { photoUrl });
  if (oldUrl) await MediaStore.remove(oldUrl);
}
