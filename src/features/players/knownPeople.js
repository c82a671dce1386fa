import { KNOWN_LISTS, listingOf } from '@basketball/functions/domain/search/known.js';
import { accountStore } from '../../lib/accountStore.js';
import { queryClient, refresh } from '../../lib/queryClient.js';
import { myId } from '../../lib/session.js';
import { playerQuery } from './api.js';

/**
 * The device's copy of the server's `lists`, as `{ [kind]: { [playerId]: listing } }`. Once it has
 * read them all, `revisions` has a number for each kind that the server has a list of.
 */
export const useKnownStore = accountStore('knownPeople', { lists: {}, revisions: null });

/** Replaces the device's copy of each list that the server has `sent`. */
export function keepLists(sent) {
  const known = useKnownStore.getState();
  const [lists, revisions] = [{}, { ...known.revisions }];
  for (const kind of KNOWN_LISTS) lists[kind] = kind in revisions ? known.lists[kind] : {};
  for (const { kind, people = {}, revision = 0 } of sent) {
    lists[kind] = people;
    revisions[kind] = revision;
    refreshRenamed(people);
  }
  useKnownStore.setState({ lists, revisions });
}

const changeList = (kind, change) =>
  useKnownStore.setState(({ lists, revisions }) => ({
    lists: { ...lists, [kind]: change(lists[kind] ?? {}) },
    // A copy that was changed here is older than any revision of the server's.
    revisions: revisions?.[kind] ? { ...revisions, [kind]: 0 } : revisions,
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
function refreshRenamed(people) {
  for (const [playerId, { displayName }] of Object.entries(people)) {
    const { queryKey } = playerQuery(playerId);
    const cached = queryClient.getQueryData(queryKey);
    if (cached && cached.displayName !== displayName) refresh(queryKey);
  }
}
