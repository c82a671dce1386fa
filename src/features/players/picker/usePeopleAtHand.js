import { cardOf } from '@basketball/functions/domain/search/card.js';
import { everyoneKnown } from '@basketball/functions/domain/search/known.js';
import { useMemo } from 'react';
import { usePlayers } from '../api.js';
import { useKnownStore } from '../knownPeople.js';
import { useKnownLists } from '../knownPeopleApi.js';

/** Who can be offered with no search: the caller's `suggestions`, and the people you know. */
export function usePeopleAtHand(suggestions) {
  const { lists } = useKnownStore();
  const suggested = usePlayers(suggestions.map(({ playerId }) => playerId)).flatMap(
    ({ data: player }, index) =>
      player ? { ...cardOf(player), relation: 'suggested', note: suggestions[index].note } : [],
  );
  return {
    suggested,
    known: useMemo(() => everyoneKnown(lists), [lists]),
    isBlocked: (playerId) => playerId in (lists.blocked ?? {}),
    query: useKnownLists(),
  };
}
