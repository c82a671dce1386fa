// Holds the rules table against the rules, the server's code, and all that the other tests stored.
import { readFileSync } from 'node:fs';
import { readRulesTable } from '../rules/table.js';
import { everyDocument } from '../support/everyDocument.js';
import { enrol, verifyGame } from '../support/games.js';
import { captured, sourcesIn } from '../support/sources.js';

const table = readRulesTable();
const rowsOf = (name) => table.filter(({ collection }) => collection === name);
const distinct = (items) => [...new Set(items)];

let documents;

beforeAll(async () => {
  const [ana, ben] = await enrol(2);
  await verifyGame([ana], [ben]);
  documents = (await everyDocument()).map(({ path, text }) => ({
    collection: path.split('/').at(-2),
    fields: Object.keys(JSON.parse(text).fields ?? {}),
  }));
});

test.each([
  [
    'the rules name',
    () => captured([{ text: readFileSync('firestore.rules', 'utf8') }], /(\w+)\/\{\w+\} \{/g),
  ],
  [
    "the server's code names",
    () =>
      captured(
        sourcesIn('functions'),
        /\b(?:doc|collection|collectionGroup|whenCreated|whenWritten)\(\s*['`](\w+)[/']/g,
      ),
  ],
  ['holds a document', () => distinct(documents.map(({ collection }) => collection))],
])('each collection that %s has a row in the rules table', (_, listCollections) => {
  const collections = listCollections();
  expect(collections).toEqual(expect.arrayContaining(['players', 'games', 'modeRatings']));
  expect(collections.filter((name) => rowsOf(name).length === 0)).toEqual([]);
});

test("each field of a document that its owner can write is the owner's, or in serverOnly", () => {
  const listed = table.flatMap(({ collection, ownerFields, serverFields }) =>
    [...ownerFields, ...serverFields].map((field) => `${collection}.${field}`),
  );
  const found = documents
    .filter(({ collection }) => rowsOf(collection).some((row) => row.ownerFields.length > 0))
    .flatMap(({ collection, fields }) => fields.map((field) => `${collection}.${field}`));

  expect(found).toContain('players.ratings');
  expect(distinct(found).filter((field) => !listed.includes(field))).toEqual([]);
});
