import { nameIdentity } from '../names.js';
import { positionOf } from './entries.js';
import { foldName } from './fold.js';
import { TIER, matchName } from './match.js';

// A rank is a string, and the lower one comes first. That lets a cursor hold one.
const firstIf = (condition) => (condition ? 0 : 1);
export const byRank = (a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank);

function rankWith(query, entry, { isNeighbour, isAsWritten }) {
  const name = foldName(entry.displayName);
  const match = matchName(query, name);
  if (!match) return null;

  const { tier, looseness } = match;
  // Names that begin with the query are paged alphabetically. Of the rest, shorter is closer.
  const beginsName = tier <= TIER.start && looseness === 0;
  const length = String(beginsName ? 0 : name.letters.length).padStart(3, '0');
  const order = [tier, firstIf(isNeighbour), firstIf(isAsWritten), looseness, length];
  return order.join('') + positionOf(entry);
}

/** An entry's rank for a searcher from `home`, or null if it doesn't match. */
export const rankOf = (query, entry, home) =>
  rankWith(query, entry, {
    isNeighbour: entry.home === home,
    // 伟 and 维 both fold to "wei", and whoever types one doesn't mean the other.
    isAsWritten: query.isRomanised
      ? nameIdentity(entry.displayName).includes(query.identity)
      : nameIdentity(entry.displayName) === query.identity,
  });

/** The rank of an entry with nothing in its favour. It rises along the alphabet. */
export const plainRankOf = (query, entry) => rankWith(query, entry, {});

/**
 * The device's order: tier by tier, the people you know and then the server's finds, each in the
 * order given. Each person has a folded `name`, and comes back with their `match`.
 */
export const mergeMatches = (query, people) =>
  people
    .flatMap((person) => {
      const match = matchName(query, person.name);
      if (!match) return [];
      const isKnown = Boolean(person.relation);
      const rank = [match.tier, firstIf(isKnown), isKnown ? match.looseness : 0].join('');
      return { ...person, match, rank };
    })
    .sort(byRank);
