import { readFileSync } from 'node:fs';
import { PROJECT_ID } from './localStack.js';

const INDEX_FILE = 'firestore.indexes.json';

/** Every index ends with the document's name, by default in the direction of the field before. */
function withoutImpliedName(fields) {
  const [before, last] = fields.slice(-2);
  const isImplied = last.fieldPath === '__name__' && last.order === (before.order ?? 'ASCENDING');
  return isImplied ? fields.slice(0, -1) : fields;
}

const describe = ({ collectionGroup, queryScope, fields }) =>
  [
    collectionGroup,
    queryScope,
    ...fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`),
  ].join();

// A deploy refuses a composite index of one field. Those are declared as field overrides.
const deployable = ({ indexes = [], fieldOverrides = [] }) => [
  ...indexes.filter(({ fields }) => fields.length > 1),
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: ofField }) =>
    ofField.map(({ queryScope, ...kind }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...kind }],
    })),
  ),
];

/** Which of the indexes in the emulator's usage `reports` an index file leaves out. */
export function missingIndexes(reports, indexFile) {
  const known = new Set(deployable(indexFile).map(describe));
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
      queryScope,
      fields: withoutImpliedName(fields),
    }))
    .filter((index) => !known.has(describe(index)));
}

/** The emulator runs a query that has no index, and production doesn't. True if none was missing. */
export async function checkIndexes({ env }) {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const reply = await fetch(
    `http://${env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  if (!reply.ok) throw new Error(`The emulator gave no index report: ${await reply.text()}`);
  const { reports = [] } = await reply.json();
  const missing = missingIndexes(reports, JSON.parse(readFileSync(INDEX_FILE, 'utf8')));
  for (const index of missing) console.error(`Add to ${INDEX_FILE}: ${JSON.stringify(index)}`);
  return missing.length === 0;
}
