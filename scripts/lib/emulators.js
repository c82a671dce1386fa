import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync, rmSync, watch, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { PassThrough } from 'node:stream';
import which from 'which';
import { PROJECT_ID, quietEnv } from './localStack.js';
import { exitWith, requireFreePort, requireJava } from './preflight.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const START = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];

const firebaseCli = () =>
  which.sync('firebase', { nothrow: true })
    ? ['firebase']
    : ['npx', '--yes', 'firebase-tools@14.27.0'];

const portsOf = ({ emulators }) =>
  Object.values(emulators).flatMap(({ port, websocketPort }) =>
    [port, websocketPort].filter(Boolean),
  );

/** A stream of the text that a file gains. */
function follow(file) {
  const [stream, descriptor] = [new PassThrough({ encoding: 'utf8' }), openSync(file)];
  watch(file, () => stream.write(readFileSync(descriptor, 'utf8'))).unref();
  return stream;
}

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

  const log = openSync(logFile, 'w');
  const output = follow(logFile);
  const [command, ...args] = [...firebaseCli(), ...START, '--config', configFile, ...flags];
  const cli = spawn(command, args, {
    // A second Ctrl-C would make the CLI abandon Java, so only we signal it, once.
    detached: true,
    // So would a pipe that closes when this process ends.
    stdio: ['ignore', log, log],
    env: {
      ...process.env,
      ...quietEnv,
      VSCODE_WEBHOOK_PORT: String(stack.ports.hub),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Each concurrent call gets a Node process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: '5',
    },
  });
  const ended = once(cli, 'exit');

  let isReady = false;
  let stopping;
  const interrupt = () => {
    if (!cli.killed) cli.kill('SIGINT');
    rmSync(configFile, { force: true });
  };
  const shutDown = async () => {
    if (isReady) await beforeStop?.();
    interrupt();
    await ended;
  };
  const stop = () => (stopping ??= shutDown());

  process.on('exit', interrupt);
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop().then(() => process.exit(130)));
  ended.then(() => stopping ?? exitWith(`The emulators stopped. See ${resolve(logFile)}.`));

  await new Promise((ready) => {
    output.on('data', (text) => {
      if (text.includes('All emulators ready')) ready();
      // The CLI would carry on, and answer every call with a 404.
      if (!isReady && text.includes('Failed to load function definition')) {
        exitWith(`The functions did not load. See ${resolve(logFile)}.`);
      }
    });
  });
  isReady = true;
  return { stop, pid: cli.pid, output };
}
