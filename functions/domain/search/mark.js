import { foldName } from './fold.js';

const CHARACTER = /\P{M}\p{M}*|\p{M}+/gu;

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
