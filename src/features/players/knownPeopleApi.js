import { KNOWN_LISTS } from '@basketball/functions/domain/search/known.js';
import { useQuery } from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { liveList } from '../../lib/firestore.js';
import { useMyId } from '../../lib/session.js';
import { refreshRenamed, useKnownStore } from './knownPeople.js';

/** The server's lists of the people you know. However many those are, it is four documents. */
export const useKnownLists = () =>
  useQuery({
    queryKey: ['knownPeople'],
    ...liveList(['knownPeople'], where('ownerId', '==', useMyId()), limit(KNOWN_LISTS.length)),
  });

/** Keeps the device's copy current, so that it is ready when the signal goes. */
export function KnownPeopleSync() {
  const { data } = useKnownLists();
  useEffect(() => {
    if (!data) return;
    const peopleIn = (kind) => data.find((list) => list.kind === kind)?.people ?? {};
    const lists = Object.fromEntries(KNOWN_LISTS.map((kind) => [kind, peopleIn(kind)]));
    useKnownStore.setState({ lists });
    Object.values(lists).forEach(refreshRenamed);
  }, [data]);
  return null;
}
