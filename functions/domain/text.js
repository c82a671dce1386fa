const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// Joiners, variation selectors and tags shape Persian, Indic scripts and emoji, so they stay.
const NOISE =
  /(?![\u200c\u200d]|\ufe0f|[\u{e0020}-\u{e007f}]|\s)[\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}]|\ufeff/gu;

// Composing takes seconds on a long run of accents, and text this long is refused anyway.
const LONGEST_COMPOSED = 10_000;

export const composed = (text) => (text.length > LONGEST_COMPOSED ? text : text.normalize('NFC'));

export const withoutInvisibles = (text) => text.replace(INVISIBLE, '');

/** Text as one tidy line: composed accents, single spaces, and no control or direction marks. */
export function cleanLine(text) {
  const line = composed(text.replace(NOISE, '').replace(/\s+/g, ' ').trim());
  return withoutInvisibles(line).trim() ? line : '';
}
