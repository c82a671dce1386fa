import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { execa } from 'execa';
import which from 'which';
import { PROJECT_ID, quietEnv } from './localStack.js';
import { exitWith, requireFreePort, requireJava } from './preflight.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const firebaseCli = () =>
  which.sync('firebase', { nothrow: true })
    ? ['firebase']
    : ['npx', '--yes', 'firebase-tools@14.27.0'];

const portsOf = ({ emulators }) =>
  Object.values(emulators).flatMap(({ port, websocketPort }) =>
    [port, websocketPort].filter(Boolean),
  );

/**
 * Starts Auth, Firestore and Functions, and resolves once they answer. They end with `stop`, or with
 * this process. `beforeStop` runs while they are still up.
 */
export async function startEmulators(stack, { flags = [], beforeStop } = {}) {
  await requireJava();
  for (const port of portsOf(stack.config)) await requireFreePort(port);

  // The CLI takes the config's folder as the project root.
  const configFile = `firebase.local-${stack.offset}.json`;
  const logFile = `${stack.directory}/emulators.log`;
  writeFileSync(configFile, JSON.stringify(stack.config));
  mkdirSync(stack.directory, { recursive: true });

  const cli = execa({
    all: true,
    buffer: false,
    reject: false,
    // A second Ctrl-C would make the CLI abandon Java, so only we signal it, once.
    detached: true,
    stdin: 'ignore',
    env: {
      ...quietEnv,
      VSCODE_WEBHOOK_PORT: String(stack.ports.hub),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Each concurrent call gets a Node process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: '5',
    },
  })`${firebaseCli()} emulators:start --only auth,firestore,functions --project ${PROJECT_ID} --config ${configFile} ${flags}`;
  cli.all.pipe(createWriteStream(logFile));

  let isReady = false;
  let stopping;
  const interrupt = () => {
    if (!cli.killed) cli.kill('SIGINT');
    rmSync(configFile, { force: true });
  };
  const shutDown = async () => {
    if (isReady) await beforeStop?.();
    interrupt();
    await cli;
  };
  const stop = () => (stopping ??= shutDown());

  process.on('exit', interrupt);
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop().then(() => process.exit(130)));
  cli.then(() => stopping ?? exitWith(`The emulators stopped. See ${resolve(logFile)}.`));

  await new Promise((ready) => {
    cli.all.on('data', (output) => {
      if (output.includes('All emulators ready')) ready();
      // The CLI would carry on, and answer every call with a 404.
      if (!isReady && output.includes('Failed to load function definition')) {
        exitWith(`The functions did not load. See ${resolve(logFile)}.`);
      }
    });
  });
  isReady = true;
  return { stop, pid: cli.pid, output: cli.all };
}
