import { isWordBreak, sharedLength } from './fold.js';
import { likeliestSlip } from './slips.js';

export const TIER = { exact: 0, start: 1, inside: 2, near: 3 };

/** Fewer letters than these are inside nearly every name. */
export const MIN_INSIDE_LETTERS = 3;

const tierOfStart = (query, name) =>
  query.letters.length === name.letters.length ? TIER.exact : TIER.start;

/** Whether the name has a break wherever the query has one, if the query lies in it at `start`. */
const breaksAgree = (query, name, start) =>
  query.starts.slice(1).every((at) => isWordBreak(name, start + at));

function matchNameStart(query, name, looseness) {
  if (!name.letters.startsWith(query.letters)) return null;
  return { tier: tierOfStart(query, name), looseness, spans: [[0, query.letters.length]] };
}

/** Spells the query from the name's words, each whole or cut short where a typed word ends. */
function spellFromWords(query, name, from = 0, used = []) {
  if (from === query.letters.length) return [];

  for (const [index, word] of name.words.entries()) {
    if (used.includes(index)) continue;
    for (let length = sharedLength(word, query.letters.slice(from)); length > 0; length -= 1) {
      if (length < word.length && !isWordBreak(query, from + length)) continue;
      const rest = spellFromWords(query, name, from + length, [...used, index]);
      if (rest) return [[name.starts[index], length], ...rest];
    }
  }
  return null;
}

function matchWordStarts(query, name) {
  const spans = spellFromWords(query, name);
  if (!spans) return null;
  const isInOrder = spans.every(([start], index) => index === 0 || start > spans[index - 1][0]);
  return { tier: tierOfStart(query, name), looseness: isInOrder ? 1 : 2, spans };
}

function matchInside(query, name) {
  const { length } = query.letters;
  const start = name.letters.indexOf(query.letters);
  if (start < 0 || length < MIN_INSIDE_LETTERS) return null;
  const looseness = breaksAgree(query, name, start) ? 0 : 1;
  return { tier: TIER.inside, looseness, spans: [[start, length]] };
}

function matchNear(query, name) {
  const slip = likeliestSlip(query, name);
  if (!slip) return null;
  return { tier: TIER.near, looseness: slip.looseness, spans: [[slip.start, slip.length]] };
}

/** Native letters don't line up with ASCII ones, so this match covers whole words. */
function matchNativeNear(query, name) {
  const { native } = name;
  const slip = query.native && native && likeliestSlip(query.native, native);
  if (!slip) return null;
  const total = native.letters.length;
  const spans = name.words
    .map((word, index) => [name.starts[index], word.length])
    .filter((_, index) => (native.starts[index] - slip.start + total) % total < slip.length);
  return { tier: TIER.near, looseness: slip.looseness, spans };
}

/**
 * How a folded query matches a folded name, or null: its `tier`, its `looseness` within that tier,
 * and the `spans` of the name's letters that it covers, each `[start, length]`.
 */
export function matchName(query, name) {
  if (!query.letters) return null;
  return (
    (breaksAgree(query, name, 0) ? matchNameStart(query, name, 0) : null) ??
    matchWordStarts(query, name) ??
    matchNameStart(query, name, 3) ??
    matchInside(query, name) ??
    matchNativeNear(query, name) ??
    matchNear(query, name)
  );
}
