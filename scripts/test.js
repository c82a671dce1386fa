// Usage: test.js [layer [arguments for its runner]]
import { installBrowser } from './lib/browser.js';
import { startEmulators } from './lib/emulators.js';
import { checkIndexes } from './lib/indexes.js';
import { testStack } from './lib/localStack.js';
import { exitWith, requireFreePort } from './lib/preflight.js';
import { run } from './lib/run.js';
import { buildWeb, serveWeb } from './lib/web.js';

const CENSUS_LAST = '--testSequencer=./tests/support/CensusLast.js';
const SHORT_SOAK = ['--players', '12', '--operations', '50'];

const [onlyLayer, ...args] = process.argv.slice(2);
const stack = testStack();

const jest = (projects, ...flags) =>
  run(['jest', ...args, ...flags, '--selectProjects', ...projects], stack.env);

async function withEmulators(test) {
  const emulators = await startEmulators(stack);
  const outcomes = [await test(), await checkIndexes(stack)];
  await emulators.stop();
  return outcomes.every(Boolean);
}

async function playwright() {
  await requireFreePort(stack.ports.web);
  await installBrowser();
  const serving = buildWeb(stack).then(() => serveWeb(stack));
  return withEmulators(() => serving.then(() => run(['playwright', 'test', ...args], stack.env)));
}

const layers = {
  unit: () => jest(['unit']),
  components: () => jest(['ios', 'android']),
  rules: () => withEmulators(() => jest(['rules'], '--runInBand')),
  backend: () => withEmulators(() => jest(['backend'], '--runInBand', CENSUS_LAST)),
  soak: () => run(['node', 'scripts/soak/run.js', ...SHORT_SOAK, ...args]),
  e2e: playwright,
};

if (onlyLayer && !layers[onlyLayer]) exitWith(`Choose a layer: ${Object.keys(layers).join(', ')}.`);

for (const layer of onlyLayer ? [onlyLayer] : Object.keys(layers)) {
  console.log(`\nRunning the ${layer} tests…`);
  if (!(await layers[layer]())) exitWith(`The ${layer} tests failed.`);
}
process.exit(0);
