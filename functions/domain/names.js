import { cleanLine, withoutInvisibles } from './text.js';

export const NAME_LENGTH = { min: 3, max: 20 };

// These show as a space or as nothing, so they could copy another player's name.
const DISGUISE = /[\u2800\ufff9-\ufffc\u{1d159}]|[ij]\u0307/u;

/** Why a typed display name can't be used, or null if it can. */
export function nameProblem(typed) {
  const name = cleanLine(typed);
  const { length } = [...withoutInvisibles(name)];
  const isPadded = [...name].length > 2 * NAME_LENGTH.max;
  if (length < NAME_LENGTH.min || length > NAME_LENGTH.max || isPadded) return 'name-length';
  if (DISGUISE.test(withoutInvisibles(name))) return 'name-disguised';
  return /[\p{L}\p{N}]/u.test(name) ? null : 'name-needs-letter';
}

/** The same for names that differ only in case, spacing, width or invisible characters. */
export const nameIdentity = (name) =>
  withoutInvisibles(cleanLine(name).normalize('NFKC'))
    // Through upper case, so that ß meets ss and ς meets σ.
    .toLowerCase()
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .normalize('NFC');
