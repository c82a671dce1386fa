import { KNOWN_LISTS } from '@basketball/functions/domain/search/known.js';
import { useQuery } from '@tanstack/react-query';
import { and, limit, or, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { liveList } from '../../lib/firestore.js';
import { useMyId } from '../../lib/session.js';
import { keepLists, useKnownStore } from './knownPeople.js';

function newerThan(revisions, ownerId) {
  const mine = where('ownerId', '==', ownerId);
  const isNewer = (kind) =>
    and(where('kind', '==', kind), where('revision', '>', revisions[kind] ?? 0));
  return revisions ? and(mine, or(...KNOWN_LISTS.map(isNewer))) : mine;
}

/** Those of the server's four lists of people you know that the device lacks. Each can be large. */
export function useKnownLists() {
  const revisions = useKnownStore((known) => known.revisions);
  return useQuery({
    queryKey: ['knownPeople'],
    ...liveList(['knownPeople'], newerThan(revisions, useMyId()), limit(KNOWN_LISTS.length)),
  });
}

/** Keeps the device's copy current, so that it is ready when the signal goes. */
export function KnownPeopleSync() {
  const { data } = useKnownLists();
  useEffect(() => {
    if (data) keepLists(data);
  }, [data]);
  return null;
}
