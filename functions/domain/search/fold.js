import { nameIdentity } from '../names.js';
import { placeKey as plainLetters } from '../places.js';
import { cleanLine, withoutInvisibles } from '../text.js';

// Words are matched in every order, so their number is bounded. The last one takes the rest.
const MAX_WORDS = 6;
const CASE_CHANGE = /(\p{Ll})(\p{Lu})/gu;
const WORD_BY_ITSELF = /[\p{Script=Han}\p{Script=Hangul}]|\p{N}+/gu;
const SEPARATOR = /[^\p{L}\p{M}\p{N}]+/u;
const OTHER_SCRIPT = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

const tidy = (text) => withoutInvisibles(text).normalize('NFKC');

function fold(text) {
  const words = text
    .replace(WORD_BY_ITSELF, ' $& ')
    .split(SEPARATOR)
    .map(plainLetters)
    .filter(Boolean);
  if (words.length > MAX_WORDS) words.push(words.splice(MAX_WORDS - 1).join(''));
  const starts = words.map((_, index) => words.slice(0, index).join('').length);
  return { words, starts, letters: words.join('') };
}

/**
 * A name as lower-case ASCII `words`, their `letters` run together, and where each word `starts` in
 * those. "DeShawn O'Neil23" has the words de, shawn, o, neil and 23.
 */
export const foldName = (displayName) => fold(tidy(displayName).replace(CASE_CHANGE, '$1 $2'));

/** What was typed, folded like a name, except that its case means nothing. */
export function foldQuery(typed) {
  const text = tidy(cleanLine(typed));
  return {
    ...fold(text.toLowerCase()),
    identity: nameIdentity(typed),
    isRomanised: OTHER_SCRIPT.test(text),
  };
}

/** A folded name's letters, read from `start` to the end and on round from the beginning. */
export const rotated = ({ letters }, start) => letters.slice(start) + letters.slice(0, start);
