import { nameIdentity } from '../names.js';
import { foldName, rotated } from './fold.js';
import { MIN_INSIDE_LETTERS } from './match.js';
import { MIN_SLIP_LETTERS, likeliestSlip } from './slips.js';

/** A key that lists this many players takes no more. They are found by their rarer keys. */
export const KEY_CAPACITY = 100;

const HEAD = 3;
const LONG_GRAM = 5;
const GRAMS_READ = 4;
const WORDS_READ = 2;
const CORRECTIONS_READ = 3;
const SLIP_PARTS = 3;
// One character can romanise to a dozen letters, and a name's keys must fit in one transaction.
const MAX_GRAMS = 30;

const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const headOf = (letters) => letters.slice(0, HEAD);

const exactKey = (text) => `exact ${nameIdentity(text)}`;
const startKey = (letters) => `start ${letters}`;
const homeKey = (home, letters) => `home ${home} ${letters}`;

/** A word as short as Li has no other key that Liam and Lisa don't fill. */
const shortWordKeys = (words) =>
  words.filter(({ length }) => length <= HEAD).map((word) => `word ${word}`);

const gramKeys = (letters, size) =>
  upTo(Math.min(letters.length - size + 1, MAX_GRAMS)).map(
    (start) => `gram ${letters.slice(start, start + size)}`,
  );

const insideKeys = (letters) =>
  [MIN_INSIDE_LETTERS, LONG_GRAM].flatMap((size) => gramKeys(letters.slice(1), size));

/** Two common words are rare together, even by their first letters. */
const pairKeys = (heads) =>
  heads
    .flatMap((one, index) => heads.slice(index + 1).map((other) => [one, other]))
    .flatMap(([one, other]) => [one, one[0]].flatMap((a) => [other, other[0]].map((b) => [a, b])))
    .map((pair) => `pair ${pair.sort().join(' ')}`);

/**
 * One slip spoils only a third of a spelling of `length` letters, so each key leaves a third out.
 * What follows the gap is counted from the end, where a dropped or added letter doesn't shift it,
 * and the gaps overlap by a letter, so that a swap falls within one.
 */
const slipKeys = (letters, length = letters.length) =>
  upTo(length < MIN_SLIP_LETTERS ? 0 : SLIP_PARTS).map((part) => {
    const [first, last] = [part, part + 1].map((n) => Math.round((n * (length - 1)) / SLIP_PARTS));
    const ending = letters.slice(letters.length - (length - 1 - last));
    return `slip ${length} ${letters.slice(0, first)}_${ending}`;
  });

/** What can be typed with a slip: the whole name from any of its words, or one longer word. */
const spellingsOf = (name, moreWords = []) => [
  ...name.starts.map((start) => rotated(name, start)),
  ...[...name.words, ...moreWords].filter(({ length }) => length > MIN_SLIP_LETTERS),
];

/** The keys that list a player. */
export function keysOfEntry({ displayName, home }) {
  const name = foldName(displayName);
  const heads = name.starts.map((start) => headOf(name.letters.slice(start)));
  const spacedWords = displayName.split(' ').map((word) => foldName(word).letters);
  const spellings = [
    ...spellingsOf(name, spacedWords),
    ...(name.native ? spellingsOf(name.native) : []),
  ];
  const keys = [
    exactKey(displayName),
    ...heads.flatMap((head) => upTo(head.length).map((last) => startKey(head.slice(0, last + 1)))),
    ...heads.flatMap((head) => [homeKey(home, head[0]), homeKey(home, head)]),
    ...shortWordKeys(name.words),
    ...pairKeys(heads),
    ...insideKeys(name.letters),
    ...spellings.flatMap((spelling) => slipKeys(spelling)),
  ];
  return [...new Set(keys)];
}

const spreadOver = (items, count) =>
  items.length <= count
    ? items
    : upTo(count).map((step) => items[Math.round((step * (items.length - 1)) / (count - 1))]);

/** The keys of every spelling that is one slip from the query. */
export function slipKeysOfQuery({ letters, native }) {
  const typed = native?.letters ?? letters;
  const changes = typed.length < MIN_SLIP_LETTERS ? [] : [-1, 0, 1];
  return changes.flatMap((change) => slipKeys(typed, typed.length + change));
}

/** The keys to read for a folded query. However long it is, there are at most 20. */
export function keysOfQuery(query) {
  const { written, letters, words } = query;
  const longestWords = [...words].sort((a, b) => b.length - a.length).slice(0, WORDS_READ);
  const gramSize = letters.length < LONG_GRAM ? MIN_INSIDE_LETTERS : LONG_GRAM;
  const keys = [
    exactKey(written),
    startKeyOfQuery(query),
    ...shortWordKeys([letters]),
    ...pairKeys(longestWords.map(headOf)),
    ...spreadOver(gramKeys(letters, gramSize), GRAMS_READ),
    ...slipKeysOfQuery(query),
  ];
  return [...new Set(keys)];
}

/** The key of every name with a word that starts as the query does. */
export const startKeyOfQuery = ({ letters }) => startKey(headOf(letters));

/** Keys that every name beginning with the query has. */
export const keysOfBeginning = ({ letters }) => [
  startKeyOfQuery({ letters }),
  ...insideKeys(letters),
];

/** The key that finds the searcher's neighbours, however common their name is elsewhere. */
export const homeKeyOfQuery = ({ letters }, home) =>
  homeKey(home, letters.length < HEAD ? letters[0] : headOf(letters));

/**
 * Jessica alone shares all her slip keys with every Jessica Brown. Once those have filled them,
 * their `entries` show what "jesica" meant, which gives her exact key.
 */
export function correctedKeysOfQuery(query, entries) {
  const isOneSlipAway = (word) => likeliestSlip(query, word)?.length === word.letters.length;
  const words = new Set(entries.flatMap(({ displayName }) => displayName.split(' ')));
  const keys = [...words].filter((word) => isOneSlipAway(foldName(word))).map(exactKey);
  return [...new Set(keys)].sort().slice(0, CORRECTIONS_READ);
}
