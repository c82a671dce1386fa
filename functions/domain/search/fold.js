import { placeKey } from '../places.js';
import { cleanLine, withoutInvisibles } from '../text.js';

// Words are matched in every order, so their number is bounded. The last one takes the rest.
const MAX_WORDS = 6;
const CASE_CHANGE = /(\p{Ll})(\p{Lu})/gu;
const WORD_BY_ITSELF = /[\p{Script=Han}\p{Script=Hangul}]|\p{N}+/gu;
const ASCII_WORD = /^\w*$/;
const SEPARATOR = /[^\p{L}\p{M}\p{N}]+/u;
const OTHER_SCRIPT = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

const tidy = (text) => withoutInvisibles(text).normalize('NFKC');
const unaccented = (word) =>
  word.toUpperCase().normalize('NFD').replace(/\p{M}/gu, '').normalize('NFC');

const romanised = (word) => (ASCII_WORD.test(word) ? word.toLowerCase() : placeKey(word));

function spelling(words) {
  if (words.length > MAX_WORDS) words.push(words.splice(MAX_WORDS - 1).join(''));
  const starts = words.map((_, index) => words.slice(0, index).join('').length);
  return { words, starts, letters: words.join('') };
}

function fold(text) {
  const written = text.replace(WORD_BY_ITSELF, ' $& ').split(SEPARATOR);
  const plain = written.map(romanised);
  const hasLetters = (_, index) => plain[index] !== '';
  const { words, starts, letters } = spelling(plain.filter(hasLetters));
  const native = OTHER_SCRIPT.test(text)
    ? spelling(written.filter(hasLetters).map(unaccented))
    : null;
  return { words, starts, letters, native };
}

/**
 * A name as lower-case ASCII `words`, their `letters` run together, and where each word `starts` in
 * those. "DeShawn O'Neil23" has the words de, shawn, o, neil and 23. A name in another script also
 * has a `native` spelling of the same shape, since one slip there can change several ASCII letters.
 */
export const foldName = (displayName) => fold(tidy(displayName).replace(CASE_CHANGE, '$1 $2'));

/** Text with its accents and punctuation, for telling apart names that fold alike. */
export const asWritten = (text) => tidy(cleanLine(text)).toLowerCase();

/** What was typed, folded like a name, except that its case means nothing. */
export const foldQuery = (typed) => ({ ...fold(asWritten(typed)), written: asWritten(typed) });

/** A spelling's letters, read from `start` to the end and on round from the beginning. */
export const rotated = ({ letters }, start) => letters.slice(start) + letters.slice(0, start);

export const isWordBreak = ({ letters, starts }, at) =>
  at === letters.length || starts.includes(at);

export function sharedLength(one, other) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length += 1;
  return length;
}
