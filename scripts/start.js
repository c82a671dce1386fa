// Usage: start.js [--dev | --phone]
import { parseArgs } from 'node:util';
import { MINUTE } from '../functions/domain/time.js';
import { DEMO_SIGN_INS, seedLeague } from './demo/seedLeague.js';
import { startEmulators } from './lib/emulators.js';
import { LOOPBACK, localStack } from './lib/localStack.js';
import { requireFreePort, requireLanAddress } from './lib/preflight.js';
import { run } from './lib/run.js';
import { latestSave, saveData } from './lib/saves.js';
import { runScheduledFunctions } from './lib/scheduled.js';
import { buildWeb, serveWeb } from './lib/web.js';

const { dev, phone } = parseArgs({
  options: { dev: { type: 'boolean' }, phone: { type: 'boolean' } },
}).values;
const stack = localStack({ host: phone ? requireLanAddress() : LOOPBACK });
const usesMetro = dev || phone;
const warn = (error) => console.warn(error.message);

await requireFreePort(stack.ports.web);
console.log('Starting the Auth, Firestore and Functions emulators…');
const emulators = await startEmulators(stack, {
  flags: latestSave(stack) ? ['--import', latestSave(stack)] : [],
  // A league that is half seeded is not worth keeping.
  beforeStop: () => latestSave(stack) && saveData(stack).catch(warn),
});

async function seedOnFirstRun() {
  if (latestSave(stack)) return;
  console.log('Seeding a demo league…');
  await seedLeague();
  await saveData(stack);
}

async function serveApp() {
  console.log('Building the app…');
  await buildWeb(stack);
  await serveWeb(stack);
}

await Promise.all([seedOnFirstRun(), usesMetro || serveApp()]);
setInterval(() => saveData(stack).catch(warn), MINUTE);
setInterval(() => runScheduledFunctions(stack).catch(warn), MINUTE);

console.log('\nCreate an account, or use a demo sign-in:');
for (const { email, password } of DEMO_SIGN_INS) console.log(`  ${email}  ${password}`);
console.log(`\nOpen ${stack.webUrl} (Ctrl-C stops everything)`);

if (usesMetro) {
  await run(['expo', 'start', phone ? '--lan' : '--localhost', '--port', String(stack.ports.web)], {
    ...stack.env,
    REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
  });
  await emulators.stop();
  process.exit();
}
