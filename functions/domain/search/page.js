import { positionOf } from './entries.js';
import { foldQuery } from './fold.js';
import {
  correctedKeysOfQuery,
  homeKeyOfQuery,
  keysOfBeginning,
  keysOfQuery,
  slipKeysOfQuery,
  startKeyOfQuery,
} from './keys.js';
import { alphabeticalRankOf, byRank, rankOf } from './rank.js';

export const PAGE_SIZE = 15;

/** A cursor is the last rank given out, then how far along the alphabet that has come. */
export const CURSOR_PATTERN = /^[\w -]{1,500}\|[\w -]{0,500}$/;
const AFTER_ALL = '~';

const ranked = (entries, rank) =>
  entries.map((entry) => ({ ...entry, rank: rank(entry) })).filter((entry) => entry.rank);

const onceEach = (entries) => [...new Map(entries.map((one) => [one.playerId, one])).values()];

/** Reads the query's keys, and goes to rarer keys and the alphabet only for whom those may lack. */
async function gather(index, query, after) {
  const { home, entries, wholeKeys } = await index.lookUp(keysOfQuery(query));
  const isWhole = (key) => wholeKeys.includes(key);
  const rarerKeys = [
    ...(isWhole(startKeyOfQuery(query)) ? [] : [homeKeyOfQuery(query, home)]),
    ...(slipKeysOfQuery(query).every(isWhole) ? [] : correctedKeysOfQuery(query, entries)),
  ];
  const hasBeginnings = keysOfBeginning(query).some(isWhole);
  const [more, stretch] = await Promise.all([
    rarerKeys.length > 0 ? index.lookUp(rarerKeys) : { entries: [] },
    hasBeginnings ? [] : index.between(after, query.letters + AFTER_ALL, PAGE_SIZE + 1),
  ]);
  return { home, listed: onceEach([...more.entries, ...entries]), stretch };
}

/** The best entries after `lastRank`, and the last of the alphabet that needn't be read again. */
function takePage(keyed, alphabetical, lastRank) {
  // Whatever ranks after a full stretch must wait, since unread names may come before it.
  const horizon = alphabetical.length > PAGE_SIZE ? alphabetical.at(-1).rank : AFTER_ALL;
  const due = onceEach([...alphabetical, ...keyed])
    .filter(({ rank }) => rank > lastRank && rank <= horizon)
    .sort(byRank);
  const [entries, left] = [due.slice(0, PAGE_SIZE), due.slice(PAGE_SIZE)];
  const firstLeft = alphabetical.findIndex((entry) => left.includes(entry));
  return {
    entries,
    endRank: left.length > 0 ? entries.at(-1).rank : horizon,
    passed: firstLeft < 0 ? alphabetical.at(-1) : alphabetical[firstLeft - 1],
  };
}

/**
 * One page of `{ entries, nextCursor }`, best first. It merges the entries that the query's keys
 * list, which are bounded and the same for each page, with the next stretch of the names that begin
 * with the query, which can be any number. `index` has:
 *
 * - `lookUp(keys)`: the searcher's `home`, the keys' `entries`, and `wholeKeys`, which turned nobody away
 * - `between(after, before, limit)`: entries by position
 */
export async function findPage(index, typed, cursor) {
  const query = foldQuery(typed);
  if (!query.letters) return { entries: [], nextCursor: null };
  const [lastRank, reached] = (cursor ?? '|').split('|');
  const after = reached.startsWith(query.letters) ? reached : query.letters;

  const { home, listed, stretch } = await gather(index, query, after);
  const byMatch = (entry) => rankOf(query, entry, home);
  const keyed = ranked(listed, byMatch);
  const alphabetical = ranked(stretch, (entry) => alphabeticalRankOf(query, entry));
  const { entries, endRank, passed } = takePage(keyed, alphabetical, lastRank);
  return {
    // Whoever only the alphabet found still takes their proper place within the page.
    entries: ranked(entries, byMatch).sort(byRank),
    nextCursor:
      endRank === AFTER_ALL ? null : `${endRank}|${passed ? positionOf(passed) : reached}`,
  };
}
