import anyAscii from 'any-ascii';

/** The same for place names that differ only in case, accents, punctuation or spaces. */
export const placeKey = (name) =>
  anyAscii(
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\p{N}]/gu, ''),
  )
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Finds a country or state by its code or its name. */
export function findPlace(places, typed) {
  const key = placeKey(typed);
  return (
    places.find(({ code }) => code === typed) ??
    places.find(({ code }) => placeKey(code) === key) ??
    places.find(({ name }) => placeKey(name) === key)
  );
}
