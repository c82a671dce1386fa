import { asWritten, foldName, isWordBreak } from './fold.js';
import { TIER, matchName } from './match.js';

// A rank is a string, and the lower one comes first. That lets a cursor hold one.
export const byRank = (a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank);
const firstIf = (condition) => (condition ? 0 : 1);
const twoDigits = (count) => String(Math.min(count, 99)).padStart(2, '0');

const toRank = (facts) =>
  [
    facts.tier,
    firstIf(facts.isSameScript),
    firstIf(facts.isNeighbour),
    firstIf(facts.isWholeWords),
    facts.looseness,
    twoDigits(facts.length),
    `${facts.letters} `,
    twoDigits(facts.unlikeness),
    facts.playerId,
  ].join('');

/** 伟 and 维 both fold to "wei", and whoever types one doesn't mean the other. */
const isSameScript = (query, name) =>
  !query.native || [...query.native.letters].every((one) => name.native?.letters.includes(one));

const countLacking = (text, other) => [...text].filter((one) => !other.includes(one)).length;

/** An entry's rank for a searcher from `searcherHome`, or null if it doesn't match. */
export function rankOf(query, { playerId, displayName, home }, searcherHome) {
  const name = foldName(displayName);
  const match = matchName(query, name);
  if (!match) return null;

  const written = asWritten(displayName);
  return toRank({
    ...match,
    isSameScript: match.tier === TIER.near || isSameScript(query, name),
    isNeighbour: home === searcherHome,
    isWholeWords: match.spans.every(([start, length]) => isWordBreak(name, start + length)),
    length: name.letters.length,
    letters: name.letters,
    unlikeness: countLacking(written, query.written) + countLacking(query.written, written),
    playerId,
  });
}

/** The rank of a name that begins with the query, going by nothing but the alphabet. */
export function alphabeticalRankOf(query, { playerId, displayName }) {
  const { letters } = foldName(displayName);
  return toRank({
    tier: letters === query.letters ? TIER.exact : TIER.start,
    isSameScript: !query.native,
    looseness: 0,
    length: Infinity,
    letters,
    unlikeness: Infinity,
    playerId,
  });
}

/**
 * The device's order: tier by tier, the people you know and then the server's finds, each in the
 * order given. Each person has a folded `name`, and comes back with their `match`.
 */
export const mergeMatches = (query, people) =>
  people
    .flatMap((person) => {
      const match = matchName(query, person.name);
      if (!match) return [];
      return { ...person, match, rank: `${match.tier}${firstIf(person.relation)}` };
    })
    .sort(byRank);
