// Runs a command against fresh, empty emulators.
import { startEmulators } from './lib/emulators.js';
import { testStack } from './lib/localStack.js';
import { run } from './lib/run.js';

const stack = testStack();
const emulators = await startEmulators(stack);
const succeeded = await run(process.argv.slice(2), stack.env);
await emulators.stop();
process.exit(succeeded ? 0 : 1);
