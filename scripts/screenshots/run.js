// Usage: run.js [--readme] [part of a scene's name…]
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import warmUp from '../../tests/e2e/support/warmUp.js';
import { installBrowser, launchOptions } from '../lib/browser.js';
import { startEmulators } from '../lib/emulators.js';
import { testStack } from '../lib/localStack.js';
import { exitWith, requireFreePort } from '../lib/preflight.js';
import { buildWeb, serveWeb } from '../lib/web.js';
import * as demo from './acts/demo.js';
import * as empty from './acts/empty.js';
import * as full from './acts/full.js';
import { FOLDER, capture } from './capture.js';

const PAGES_AT_ONCE = 3;

const { values: options, positionals: wanted } = parseArgs({
  options: { readme: { type: 'boolean' } },
  allowPositionals: true,
});

// In this order, since each act's data stays for the next.
const acts = Object.entries({ empty, demo, full }).map(([act, { seed, scenes }]) => ({
  seed,
  scenes: Object.entries(scenes).map(([name, scene]) => ({ ...scene, name: `${act}-${name}` })),
}));

const isWanted = ({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part));

/** The route table imports React Native, which Node can't load, so this reads its text. */
function routesWithoutScene() {
  const shapeOf = (path) => path.replace(/:\w+/g, ':');
  const shown = acts.flatMap(({ scenes }) => scenes.map(({ path = '' }) => shapeOf(path)));
  const paths = readFileSync('navigation/routes.js', 'utf8').match(/(?<=path: ')[^']*/g);
  return paths.filter((path) => !shown.includes(shapeOf(path)));
}

const missing = routesWithoutScene();
if (missing.length > 0) exitWith(`Add a scene to scripts/screenshots/acts for: ${missing}`);

const stack = testStack();
Object.assign(process.env, stack.env);
await requireFreePort(stack.ports.web);
await installBrowser();
const [emulators] = await Promise.all([
  startEmulators(stack),
  buildWeb(stack).then(() => serveWeb(stack)),
]);
await warmUp();
const browser = await chromium.launch(launchOptions());
const faulty = [];

async function captureEach(queue, cast) {
  for (const scene of queue) {
    const faults = await capture(browser, scene, cast, options);
    console.log([`${faults.length > 0 ? '✘' : '✓'} ${scene.name}`, ...faults].join('\n    '));
    if (faults.length > 0) faulty.push(scene.name);
  }
}

for (const { seed, scenes } of acts.filter((act) => act.scenes.some(isWanted))) {
  const [cast, queue] = [await seed(), scenes.filter(isWanted).values()];
  await Promise.all(Array.from({ length: PAGES_AT_ONCE }, () => captureEach(queue, cast)));
}

await browser.close();
await emulators.stop();
console.log(`\nThe pictures are in ${FOLDER}.`);
if (faulty.length > 0) exitWith(`These scenes have faults: ${faulty.join(' ')}`);
process.exit(0);
