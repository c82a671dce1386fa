import { readFileSync, readdirSync } from 'node:fs';

const APP_STRINGS = 'src/locales/en';
const PORTAL_STRINGS = 'functions/portal/en.json';

const wordsIn = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
const stringsIn = (entry) =>
  typeof entry === 'string' ? [entry] : Object.values(entry).flatMap(stringsIn);

const vocabulary = new Set(
  [...readdirSync(APP_STRINGS).map((name) => `${APP_STRINGS}/${name}`), PORTAL_STRINGS]
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => stringsIn(JSON.parse(readFileSync(file, 'utf8'))))
    .flatMap(wordsIn),
);

/** Whether every word is one of the product's own, and so likely not something a player typed. */
export const isOwnWording = (text) => wordsIn(text).every((word) => vocabulary.has(word));
