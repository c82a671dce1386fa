// Usage: run.js [--seed N] [--players N] [--operations N]
import { parseArgs } from 'node:util';
import pTimeout from 'p-timeout';
import { MINUTE } from '../../functions/domain/time.js';
import { startEmulators } from '../lib/emulators.js';
import { testStack } from '../lib/localStack.js';
import { exitWith } from '../lib/preflight.js';
import { CAST_SIZE } from './plan.js';
import { watchWorkers } from './workers.js';

const SETTINGS = {
  seed: { type: 'string', default: '23', least: 0 },
  players: { type: 'string', default: '50', least: CAST_SIZE },
  operations: { type: 'string', default: '2000', least: 10 },
};

function readSetting([name, text]) {
  const { least } = SETTINGS[name];
  if (/^\d+$/.test(text) && Number(text) >= least) return [name, Number(text)];
  return exitWith(`--${name} takes a whole number, ${least} or more.`);
}

const { values } = parseArgs({ options: SETTINGS });
const settings = Object.fromEntries(Object.entries(values).map(readSetting));
const stack = testStack();
const emulators = await startEmulators(stack);

// Triggers also run in this process, and test money's trigger is defined only under the emulator.
Object.assign(process.env, stack.env, { FUNCTIONS_EMULATOR: 'true' });
const { soak } = await import('./soak.js');

console.log(
  `Seed ${settings.seed}: ${settings.players} players, ${settings.operations} operations`,
);
const startedAt = Date.now();
const minutes = 5 + Math.ceil(settings.operations / 100);
const { tally, differences } = await pTimeout(soak(watchWorkers(emulators), settings), {
  milliseconds: minutes * MINUTE,
  message: `The soak did not end within ${minutes} minutes.`,
}).finally(emulators.stop);
const seconds = Math.round((Date.now() - startedAt) / 1000);

for (const what of Object.keys(tally).sort()) console.log(String(tally[what]).padStart(6), what);
for (const difference of differences) console.error(difference);
if (differences.length > 0) exitWith(`Differences found: ${differences.length}.`);
console.log(`Nothing was lost or doubled, and ratings and money add up (${seconds} s).`);
process.exit(0);
