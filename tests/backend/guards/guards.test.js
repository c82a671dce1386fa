import { randomUUID } from 'node:crypto';
import { MAX_LENGTH } from '../../../functions/domain/limits.js';
import * as functions from '../../../functions/index.js';
import { eventually, stored } from '../../support/backend.js';
import { enrol } from '../../support/games.js';
import { sourcesIn } from '../../support/sources.js';
import { ROWS } from './rows.js';

const CALLABLES = new Map(
  Object.entries(functions).filter(([, one]) => one.__endpoint?.callableTrigger),
);

const WORDED_REASONS = sourcesIn('src/locales/en')
  .filter(({ file }) => file.endsWith('.json'))
  .flatMap(({ text }) => Object.keys(JSON.parse(text).refusals ?? {}));

const ONE_OF_EACH_TYPE = ['7', 7, true, [7], { seven: 7 }];
const ODD_TEXTS = ['', ' ', '..', 'a/b', '__x__', 'constructor', '\0', 'ab\ud83c', '🏀'.repeat(30)];
const TEXT_LIMITS = {
  city: MAX_LENGTH.label,
  name: MAX_LENGTH.label,
  query: MAX_LENGTH.query,
  reason: MAX_LENGTH.reason,
};
const OVERSIZED = {
  string: ['x'.repeat(100_000)],
  number: [1e9, -1e9],
  boolean: [],
  array: [Array.from({ length: 1000 }, () => randomUUID())],
  object: [{ lat: 1e9, lng: 1e9 }],
};

const typeOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** Resolves to 'accepted', or to a refusal that the app has words for. Any other error is thrown. */
async function answerTo(name, player, data) {
  const auth = player && { uid: player.authId, token: { auth_time: Date.now() / 1000 } };
  try {
    await CALLABLES.get(name).run({ auth, data });
    return 'accepted';
  } catch (error) {
    const { reason, field, limit } = error.details ?? {};
    if (!WORDED_REASONS.includes(reason)) throw error;
    return { code: error.code, reason, field: field?.split('.')[0], limit };
  }
}

let friend, deleted;

beforeAll(async () => {
  jest.replaceProperty(process, 'env', { ...process.env, FUNCTIONS_EMULATOR: 'true' });
  [friend, deleted] = await enrol(2);
  await answerTo('deleteAccount', deleted, {});
  await eventually(async () => expect(await stored(`deletions/${deleted.authId}`)).toBeNull());
});

test('every callable has a row', () => {
  expect(Object.keys(ROWS).sort()).toEqual([...CALLABLES.keys()].sort());
});

describe.each(Object.entries(ROWS))('%s', (name, row) => {
  let caller, stranger, input, firstAnswer;

  const answerWith = (field, value) => answerTo(name, caller, { ...input, [field]: value });

  async function expectRefused(field, values) {
    for (const value of values) {
      expect(await answerWith(field, value)).toEqual(
        expect.objectContaining({ code: 'invalid-argument', field }),
      );
    }
  }

  beforeAll(async () => {
    [caller, stranger] = await enrol(2);
    input = await row.input({ caller, friend });
    firstAnswer = await answerTo(name, caller, input);
  });

  test("accepts its row's input, which has every field that it reads", async () => {
    const read = new Set();
    await answerTo(name, deleted, new Proxy({}, { get: (_, field) => void read.add(field) }));
    expect([...read].sort()).toEqual(Object.keys(input).sort());
    expect(firstAnswer).toBe('accepted');
  });

  test('refuses whoever is signed out or deleted', async () => {
    expect(await answerTo(name, null, input)).toHaveProperty('reason', 'signed-out');
    expect(await answerTo(name, deleted, input)).toHaveProperty(
      'reason',
      expect.stringMatching(/no-profile|signed-out/),
    );
  });

  test(row.stranger ? 'refuses the wrong player' : 'is open to any player', async () => {
    const answer = await answerTo(name, stranger, input);
    expect(answer.reason ?? answer).toBe(row.stranger ?? 'accepted');
  });

  test('names a missing, mistyped or oversized field', async () => {
    for (const data of ['text', 7, []]) {
      expect(await answerTo(name, caller, data)).toHaveProperty('field', 'request');
    }
    for (const [field, value] of Object.entries(input)) {
      await expectRefused(field, [
        ...(row.required.includes(field) ? [undefined, null] : []),
        ...ONE_OF_EACH_TYPE.filter((other) => typeOf(other) !== typeOf(value)),
        ...OVERSIZED[typeOf(value)],
      ]);

      const limit = TEXT_LIMITS[field];
      if (!limit) continue;
      expect(await answerWith(field, 'x'.repeat(limit))).toBe('accepted');
      expect(await answerWith(field, 'x'.repeat(limit + 1))).toHaveProperty('limit', limit);
    }
  });

  test('has an answer for odd text, and for any field left out', async () => {
    await expect(answerTo(name, caller, null)).resolves.toBeDefined();
    for (const [field, value] of Object.entries(input)) {
      const odd = { string: ODD_TEXTS, array: [[], [null], ...ODD_TEXTS.map((text) => [text])] };
      for (const other of [null, ...(odd[typeOf(value)] ?? [])]) {
        await expect(answerWith(field, other)).resolves.toBeDefined();
      }
    }
  });
});
