import { cleanLine } from '@basketball/functions/domain/text.js';
import { useEffect, useMemo, useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useFoundPlayers } from '../searchApi.js';
import { useMatcher } from './useMatcher.js';
import { usePeopleAtHand } from './usePeopleAtHand.js';

const TYPING_PAUSE_MS = 200;

function useAfterPause(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

const withFoldedNames = (matcher, people) =>
  people.map((person) => ({ ...person, name: matcher?.foldName(person.displayName) }));

function matching(matcher, query, people) {
  if (!query) return people;
  return matcher?.mergeMatches(matcher.foldQuery(query), people) ?? [];
}

/** You can know thousands, so they are folded once, and matched once for each keystroke. */
function useKnownMatches(matcher, query, known) {
  const folded = useMemo(() => withFoldedNames(matcher, known), [matcher, known]);
  return useMemo(() => matching(matcher, query, folded), [matcher, query, folded]);
}

/** One row for each player, placed where they first appear, with the latest of what is said of them. */
function combine(people, excludedIds) {
  const byId = new Map();
  for (const person of people) {
    const earlier = byId.get(person.playerId);
    byId.set(person.playerId, earlier ? { ...earlier, ...person } : person);
  }
  for (const playerId of excludedIds) byId.delete(playerId);
  return [...byId.values()];
}

function statusOf({ query, isOnline, isTyping, found }) {
  if (!isOnline) return 'offline';
  if (!query) return 'idle';
  if (isTyping || found.isPlaceholderData || found.isLoading) return 'searching';
  return found.data ? 'done' : 'failed';
}

/**
 * The `rows` for what is typed. People at hand are matched on every keystroke, and the server's
 * finds join them after a pause. `status` is idle, searching, done, failed or offline.
 */
export function usePlayerSearch(typed, { suggestions, excludedIds }) {
  const query = cleanLine(typed);
  const asked = useAfterPause(query);
  const isTyping = asked !== query;
  const found = useFoundPlayers(query && asked);
  const status = statusOf({ query, isOnline: useIsOnline(), isTyping, found });

  const matcher = useMatcher();
  const atHand = usePeopleAtHand(suggestions);
  const known = useKnownMatches(matcher, query, atHand.known);
  const finds = withFoldedNames(matcher, found.data?.pages.flatMap(({ players }) => players) ?? []);
  const suggested = withFoldedNames(matcher, atHand.suggested);
  const matches = matching(
    matcher,
    query,
    combine([...suggested, ...known, ...finds], excludedIds),
  );

  // The last results stay until there is something to put in their place.
  const showsFinds = matches.length === 0 && (status === 'searching' || !matcher);
  const rows = showsFinds ? combine(finds, excludedIds) : matches;
  return { rows, query, status, isTyping, found, atHand };
}
