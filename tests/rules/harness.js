import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

export const OWNER = '00000000-0000-4000-8000-000000000001';
export const OTHER = '00000000-0000-4000-8000-000000000002';
export const THIRD = '00000000-0000-4000-8000-000000000003';
export const SOME_ID = '00000000-0000-4000-8000-0000000000aa';

const PLAYER_IDS = { owner: OWNER, other: OTHER, third: THIRD };
const ACTORS = ['owner', 'other', 'noProfile', 'signedOut'];
export const PLAYERS = ['owner', 'other'];

/** Every row described so far, with the fields that its owner may write and those they may not. */
export const rows = [];

let environment;
let clients;

/** The database as `owner`, `other`, `third`, `noProfile` or `signedOut` reaches it. */
export const as = (actor) => clients[actor];

/** Writes documents, keyed by path, as the server would. */
export const plant = (documents) =>
  environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    return Promise.all(
      Object.entries(documents).map(([path, data]) =>
        data ? setDoc(doc(db, path), data) : deleteDoc(doc(db, path)),
      ),
    );
  });

/** Resolves to whether the rules let a request through. */
export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

beforeAll(async () => {
  setLogLevel('silent');
  // A project of its own, so that no trigger reacts to these writes.
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const signedIn = [...Object.keys(PLAYER_IDS), 'noProfile'];
  clients = {
    ...Object.fromEntries(
      signedIn.map((uid) => [uid, environment.authenticatedContext(uid).firestore()]),
    ),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

beforeEach(async () => {
  await environment.clearFirestore();
  const documents = Object.entries(PLAYER_IDS).flatMap(([authId, playerId]) => [
    [`accounts/${authId}`, { playerId }],
    [`players/${playerId}`, { authId, displayName: authId, photoUrl: null }],
  ]);
  await plant(Object.fromEntries(documents));
});

afterAll(() => environment.cleanup());

/**
 * One row of the rules table: tries each operation as each kind of caller.
 *
 * - `path`, `data`: a document that is the owner's, or is about them
 * - `given`: other documents that it needs, by path
 * - `change`: the update to try, by default the same data again
 * - `filters`: the constraints of the list query
 * - `allow`: who may `get`, `list`, `create`, `update` and `delete`; all the rest must be denied
 * - `serverOnly`: fields, with a sample value, that the owner can neither create nor update
 */
export function describeAccess(
  title,
  { path, data, given, change = data, filters = [], allow = {}, serverOnly = {} },
) {
  const parent = path.slice(0, path.lastIndexOf('/'));
  rows.push({
    collection: parent.split('/').at(-1),
    ownerFields: Object.keys({ ...(allow.create && data), ...(allow.update && change) }),
    serverFields: Object.keys(serverOnly),
  });

  const operations = {
    get: (db) => getDoc(doc(db, path)),
    list: (db) => getDocs(query(collection(db, parent), ...filters)),
    create: (db, extra) => setDoc(doc(db, path), { ...data, ...extra }),
    update: (db, extra) => updateDoc(doc(db, path), { ...change, ...extra }),
    delete: (db) => deleteDoc(doc(db, path)),
  };
  async function whoMay(operation, actors, extra) {
    const arrange = () => plant({ ...given, [path]: operation === 'create' ? null : data });
    const allowed = [];
    await arrange();
    for (const actor of actors) {
      if (!(await isAllowed(operations[operation](as(actor), extra)))) continue;
      allowed.push(actor);
      await arrange();
    }
    return allowed;
  }

  describe(title, () => {
    for (const operation of Object.keys(operations)) {
      const expected = allow[operation] ?? [];
      test(`${operation}: ${expected.join(', ') || 'nobody'}`, async () => {
        expect(await whoMay(operation, ACTORS)).toEqual(expected);
      });
    }

    for (const [field, value] of Object.entries(serverOnly)) {
      test(`only the server writes ${field}`, async () => {
        expect(await whoMay('create', ['owner'], { [field]: value })).toEqual([]);
        expect(await whoMay('update', ['owner'], { [field]: value })).toEqual([]);
      });
    }
  });
}
