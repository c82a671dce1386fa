import { listingOf } from '@basketball/functions/domain/search/known.js';
import { accountStore } from '../../lib/accountStore.js';
import { queryClient } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { playerQuery } from './api.js';

/** The device's copy of the server's lists: `{ [kind]: { [playerId]: listing } }`. */
export const useKnownStore = accountStore('knownPeople', { lists: {} });

const changeList = (kind, change) =>
  useKnownStore.setState(({ lists }) => ({
    lists: { ...lists, [kind]: change(lists[kind] ?? {}) },
  }));

/** Lists people at once, with or without a signal, until the server's own lists next arrive. */
export function rememberPeople(playerIds, kind, at = Date.now()) {
  const listings = playerIds
    .filter((playerId) => playerId !== myId())
    .flatMap((playerId) => queryClient.getQueryData(playerQuery(playerId).queryKey) ?? [])
    .map((player) => [player.id, { ...listingOf(player), at }]);
  changeList(kind, (people) => ({ ...people, ...Object.fromEntries(listings) }));
}

export const forgetPerson = (playerId, kind) =>
  changeList(kind, ({ [playerId]: _forgotten, ...others }) => others);

/** Lets `usePlayer` name someone with no signal. It is stale at once, so the whole profile follows. */
export function keepListing({ playerId, photoUrl = null, ...person }) {
  const { queryKey, staleTime, gcTime, meta } = playerQuery(playerId);
  const query = queryClient.getQueryCache().build(queryClient, { queryKey, gcTime, meta });
  if (query.state.data?.displayName === person.displayName) return;
  const player = { photoUrl, ...query.state.data, ...listingOf(person), id: playerId };
  queryClient.setQueryData(queryKey, player, { updatedAt: Date.now() - staleTime });
}

/** The lists are live and profiles are not, so a listing is the first to tell of a new name. */
export function refreshRenamed(people = {}) {
  for (const [playerId, { displayName }] of Object.entries(people)) {
    const { queryKey } = playerQuery(playerId);
    const cached = queryClient.getQueryData(queryKey);
    if (cached && cached.displayName !== displayName) queryClient.invalidateQueries({ queryKey });
  }
}
