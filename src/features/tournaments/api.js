import { BRACKET_SIZES, ENTRY_TYPES } from '@basketball/functions/domain/tournaments.js';
import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';
import { Linking } from 'react-native';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { call } from '../../lib/call.js';
import { refusal } from '../../lib/errors.js';
import { auth, functionsUrl } from '../../lib/firebase.js';
import { liveDoc, liveList, pagedList } from '../../lib/firestore.js';
import { keptOnDevice, queryClient } from '../../lib/queryClient.js';
import { request } from '../../lib/request.js';
import { useMyId } from '../../lib/session.js';
import { playerQuery } from '../players/api.js';
import { nameOf } from '../players/labels.js';

const PAGE_SIZE = 20;
const MOST_MATCHES_IN_A_ROUND = Math.max(...BRACKET_SIZES) / 2;

/** `shelf` is a status, or `mine` for those that you are in. `entryType` may be `all`. */
export function useTournaments({ shelf, entryType }) {
  const myId = useMyId();
  return usePagedQuery({
    queryKey: ['tournaments', shelf, entryType],
    staleTime: 0,
    ...pagedList(
      ['tournaments'],
      PAGE_SIZE,
      shelf === 'mine' ? where('playerIds', 'array-contains', myId) : where('status', '==', shelf),
      where('entryType', 'in', entryType === 'all' ? ENTRY_TYPES : [entryType]),
      orderBy('startsAt', shelf === 'Open' ? 'asc' : 'desc'),
    ),
  });
}

export const useTournament = (tournamentId) =>
  useQuery({
    queryKey: ['tournament', tournamentId],
    ...liveDoc(['tournaments', tournamentId]),
    ...keptOnDevice,
  });

/** The entry that a player is in, or null. */
export const useEntryOf = (tournamentId, playerId) =>
  useQuery({
    queryKey: ['tournamentEntry', tournamentId, playerId],
    select: ([entry = null]) => entry,
    ...liveList(
      ['tournamentEntries'],
      where('tournamentId', '==', tournamentId),
      where('playerIds', 'array-contains', playerId),
      limit(1),
    ),
    ...keptOnDevice,
  });

export const useRound = (tournamentId, round) =>
  useQuery({
    queryKey: ['tournamentRound', tournamentId, round],
    ...liveList(
      ['tournamentMatches'],
      where('tournamentId', '==', tournamentId),
      where('round', '==', round),
      orderBy('slot'),
      limit(MOST_MATCHES_IN_A_ROUND),
    ),
    ...keptOnDevice,
  });

/** A refusal about one player carries their id, and its sentence needs their name. */
function rethrowNamed(error) {
  const { playerId, reason } = error.details ?? {};
  if (!playerId) throw error;
  throw refusal(reason, { name: nameOf(queryClient.getQueryData(playerQuery(playerId).queryKey)) });
}

export const enterTournament = (input) => call('enterTournament', input).catch(rethrowNamed);

/** `change` is `{ action }`, of `withdraw`, `backOut`, or `replace` with `inId` and maybe `outId`. */
export const changeEntry = ({ id: entryId, tournamentId }, change) =>
  call('changeEntry', { tournamentId, entryId, ...change }).catch(rethrowNamed);

/** The token goes in the fragment, which a browser sends to no server and writes to no log. */
export async function openHostPortal() {
  const idToken = await request(async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw refusal('signed-out');
    return auth.currentUser.getIdToken();
  });
  await Linking.openURL(`${functionsUrl}/hostPortal/#${idToken}`);
}
