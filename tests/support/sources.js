import { readFileSync, readdirSync } from 'node:fs';

/** The product's own files under some folders, as `{ file, text }`. Tests are left out. */
export const sourcesIn = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.js(on)?$/.test(file) && !file.includes('node_modules'))
    .sort()
    .map((file) => ({ file, text: readFileSync(file, 'utf8') }));

/** The distinct first groups of a pattern's matches in some sources. */
export const captured = (sources, pattern) => [
  ...new Set(sources.flatMap(({ text }) => [...text.matchAll(pattern)].map((match) => match[1]))),
];
