// A slip is one dropped, added, swapped or wrong letter.
import { isWordBreak, rotated, sharedLength } from './fold.js';

/** With fewer letters than these, a slip would match nearly everyone. */
export const MIN_SLIP_LETTERS = 3;
const MIN_UNFINISHED_LETTERS = 5;

/**
 * The beginnings of `letters` that one slip turns into `typed`. A stray letter could have been any
 * of the alphabet, so a slip that needs none is the likelier.
 */
function slipsBetween(typed, letters) {
  const at = sharedLength(typed, letters);
  const resumes = (inTyped, inLetters) =>
    letters.startsWith(typed.slice(at + inTyped), at + inLetters);
  const isSwapped = typed[at] === letters[at + 1] && typed[at + 1] === letters[at] && resumes(2, 2);
  const [isDropped, isWrong, isAdded] = [resumes(0, 1), resumes(1, 1), resumes(1, 0)];
  return [
    isSwapped && { length: typed.length, strays: 0 },
    isDropped && { length: typed.length + 1, strays: 0 },
    isWrong && { length: typed.length, strays: 1 },
    isAdded && { length: typed.length - 1, strays: 1 },
  ].filter((slip) => slip && slip.length <= letters.length);
}

/** A slip in the whole name is closest, then one in whole words, then one in an unfinished word. */
function distanceOf({ start, length }, typed, name) {
  const compared = Math.min(length, typed.length);
  if (compared < MIN_SLIP_LETTERS) return Infinity;
  if (length === name.letters.length) return start === 0 ? 0 : 1;
  if (isWordBreak(name, (start + length) % name.letters.length)) return 2;
  return compared < MIN_UNFINISHED_LETTERS ? Infinity : 3;
}

/** The likeliest slip from a name's spelling to a query's: `{ start, length, looseness }`, if any. */
export const likeliestSlip = ({ letters: typed }, name) =>
  name.starts
    .flatMap((start) =>
      slipsBetween(typed, rotated(name, start)).map((slip) => ({ ...slip, start })),
    )
    .map((slip) => ({ ...slip, looseness: 2 * distanceOf(slip, typed, name) + slip.strays }))
    .filter(({ looseness }) => looseness < Infinity)
    .sort((a, b) => a.looseness - b.looseness)[0];
