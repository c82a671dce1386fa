import { foldName, rotated } from './fold.js';

export const TIER = { exact: 0, start: 1, inside: 2, near: 3 };

/** Fewer letters than these would match nearly everyone. */
export const MIN_LETTERS = { inside: 3, near: 3, nearUnfinished: 5 };

const CHARACTER = /\P{M}\p{M}*|\p{M}+/gu;

function sharedLength(one, other) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length += 1;
  return length;
}

function matchNameStart(query, name) {
  if (!name.letters.startsWith(query.letters)) return null;
  const tier = name.letters === query.letters ? TIER.exact : TIER.start;
  return { tier, looseness: 0, spans: [[0, query.letters.length]] };
}

/** Spells the query from the name's words, each whole or cut short where a typed word ends. */
function spellFromWords(query, name, from = 0, used = []) {
  if (from === query.letters.length) return [];
  const endsTypedWord = (at) => at === query.letters.length || query.starts.includes(at);

  for (const [index, word] of name.words.entries()) {
    if (used.includes(index)) continue;
    for (let length = sharedLength(word, query.letters.slice(from)); length > 0; length -= 1) {
      if (length < word.length && !endsTypedWord(from + length)) continue;
      const rest = spellFromWords(query, name, from + length, [...used, index]);
      if (rest) return [[name.starts[index], length], ...rest];
    }
  }
  return null;
}

function matchWordStarts(query, name) {
  const spans = spellFromWords(query, name);
  if (!spans) return null;
  const tier = name.letters.length === query.letters.length ? TIER.exact : TIER.start;
  const isInOrder = spans.every(([start], index) => index === 0 || start > spans[index - 1][0]);
  return { tier, looseness: isInOrder ? 1 : 2, spans };
}

function matchInside({ letters }, name) {
  const start = name.letters.indexOf(letters);
  if (start < 0 || letters.length < MIN_LETTERS.inside) return null;
  return { tier: TIER.inside, looseness: 0, spans: [[start, letters.length]] };
}

/** The lengths of the beginnings of `letters` that one slip of the finger turns into `typed`. */
function lengthsOneSlipAway(typed, letters) {
  const at = sharedLength(typed, letters);
  const resumes = (inTyped, inLetters) =>
    letters.startsWith(typed.slice(at + inTyped), at + inLetters);
  const isSwapped = typed[at] === letters[at + 1] && typed[at + 1] === letters[at] && resumes(2, 2);
  const [isDropped, isWrong, isAdded] = [resumes(0, 1), resumes(1, 1), resumes(1, 0)];
  return [
    isDropped && typed.length + 1,
    (isSwapped || isWrong) && typed.length,
    isAdded && typed.length - 1,
  ].filter((length) => length >= MIN_LETTERS.near && length <= letters.length);
}

/** A slip in the whole name is closest, then one in whole words, then one in an unfinished word. */
function matchNear({ letters }, name) {
  if (letters.length < MIN_LETTERS.near) return null;
  const spans = name.starts.flatMap((start) =>
    lengthsOneSlipAway(letters, rotated(name, start)).map((length) => [start, length]),
  );
  const fits = [
    ([start, length]) => start === 0 && length === name.letters.length,
    ([start, length]) => name.starts.includes((start + length) % name.letters.length),
    ([, length]) => Math.min(length, letters.length) >= MIN_LETTERS.nearUnfinished,
  ];
  const looseness = fits.findIndex((fit) => spans.some(fit));
  if (looseness < 0) return null;
  return { tier: TIER.near, looseness, spans: [spans.find(fits[looseness])] };
}

/**
 * How a folded query matches a folded name, or null: its `tier`, its `looseness` within that tier,
 * and the `spans` of the name's letters that it covers, each `[start, length]`.
 */
export function matchName(query, name) {
  if (!query.letters) return null;
  return (
    matchNameStart(query, name) ??
    matchWordStarts(query, name) ??
    matchInside(query, name) ??
    matchNear(query, name)
  );
}

/** Cuts a name, as it is written, into runs of `{ text, isMatched }`. */
export function markMatch(displayName, spans) {
  const lettersBefore = (end) => foldName(displayName.slice(0, end)).letters.length;
  const total = lettersBefore(displayName.length);
  const isCovered = (at) =>
    at >= 0 && at < total && spans.some(([start, length]) => (at - start + total) % total < length);

  const runs = [];
  for (const { 0: text, index } of displayName.matchAll(CHARACTER)) {
    const [from, to] = [lettersBefore(index), lettersBefore(index + text.length)];
    // Punctuation has no letters of its own, and is marked only between two that are.
    const ends = [isCovered(from), isCovered(to - 1)];
    const isMatched = from === to ? ends.every(Boolean) : ends.some(Boolean);
    if (runs.at(-1)?.isMatched === isMatched) runs.at(-1).text += text;
    else runs.push({ text, isMatched });
  }
  return runs;
}
