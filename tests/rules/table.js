import { readdirSync } from 'node:fs';

const ignore = Object.assign(() => {}, { each: () => ignore });

/** The rows of every rules test file. Jest's globals are put aside, so that none of their tests run. */
export function readRulesTable() {
  const jestGlobals = { describe, test, beforeAll, beforeEach, afterAll };
  for (const name of Object.keys(jestGlobals)) globalThis[name] = ignore;

  const files = readdirSync('tests/rules').filter((file) => file.endsWith('.test.js'));
  for (const file of files) jest.requireActual(`./${file}`);
  Object.assign(globalThis, jestGlobals);
  return jest.requireActual('./harness.js').rows;
}
