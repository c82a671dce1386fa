import { KNOWN_LISTS } from '@basketball/functions/domain/search/known.js';
import { useQuery } from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { liveList } from '../../lib/firestore.js';
import { useMyId } from '../../lib/session.js';
import { useKnownStore } from './knownPeople.js';

/** The `lists` of people you know, from the device, and the `query` that keeps them current. */
export function useKnownLists() {
  const query = useQuery({
    queryKey: ['knownPeople'],
    ...liveList(['knownPeople'], where('ownerId', '==', useMyId()), limit(KNOWN_LISTS.length)),
    // An earlier answer would overwrite what the device has remembered since.
    gcTime: 0,
  });
  const { data } = query;

  useEffect(() => {
    if (!data) return;
    const lists = Object.fromEntries(data.map(({ kind, people }) => [kind, people]));
    useKnownStore.setState({ lists });
  }, [data]);

  return { lists: useKnownStore(({ lists }) => lists), query };
}
