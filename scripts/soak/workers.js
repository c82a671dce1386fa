import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { collection } from '../../functions/lib/firestore.js';

const POLL_MS = 200;

/** The ids of the function processes that descend from one emulator. */
async function workersUnder(emulatorPid) {
  const { stdout } = await execa({ lines: true })`ps -A -ww -o pid=,ppid=,args=`;
  const processes = stdout.map((line) => {
    const [pid, parent] = line.trim().split(/\s+/, 2).map(Number);
    return { pid, parent, isWorker: line.includes('functionsEmulatorRuntime') };
  });
  const descendantsOf = (ancestor) =>
    processes
      .filter(({ parent }) => parent === ancestor)
      .flatMap((child) => [child, ...descendantsOf(child.pid)]);
  return descendantsOf(emulatorPid).flatMap(({ pid, isWorker }) => (isWorker ? pid : []));
}

/** Follows the workers of the emulators that this process started, through their log. */
export function watchWorkers(emulators) {
  const starts = new EventEmitter();
  const seen = { begun: 0, finished: 0, interrupted: 0, crashes: [] };
  const isAtWork = () => seen.begun > seen.finished + seen.interrupted;

  createInterface(emulators.output).on('line', (line) => {
    const name = line.match(/Beginning execution of "us-central1-(.+)"/)?.[1];
    if (name) {
      seen.begun += 1;
      starts.emit(name);
    }
    if (line.includes('Finished "')) seen.finished += 1;
    if (line.includes('Request to function failed')) seen.interrupted += 1;
    if (/unhandled error/i.test(line)) seen.crashes.push(line.slice(0, 300));
  });

  /** The emulator delivers events one by one, so a marker's turn comes after all that are waiting. */
  async function caughtUp() {
    const marker = await collection('listingChanges').add({ playerId: 'nobody' });
    while ((await marker.get()).exists) await sleep(POLL_MS);
  }

  async function idle() {
    while (isAtWork()) await sleep(POLL_MS);
    const withMarker = seen.begun + 1;
    await caughtUp();
    if (seen.begun > withMarker) await idle();
  }

  /**
   * Finds a function's first worker: the process that `wake` adds while nothing else is starting.
   * The emulator prefers that one, so it is at work whenever the function has just begun.
   */
  async function firstWorkerOf(name, wake) {
    const earlier = await workersUnder(emulators.pid);
    await Promise.all([once(starts, name), wake()]);
    const added = (await workersUnder(emulators.pid)).filter((pid) => !earlier.includes(pid));
    if (added.length !== 1) throw new Error(`${name} started ${added.length} workers, not one.`);
    const [pid] = added;

    return async function killAtWork(afterMs) {
      if (!(await workersUnder(emulators.pid)).includes(pid)) {
        throw new Error(`The worker of ${name} ended by itself.`);
      }
      await Promise.all([
        once(starts, name)
          .then(() => sleep(afterMs))
          .then(() => process.kill(pid, 'SIGKILL')),
        wake(),
      ]);
    };
  }

  return { seen, caughtUp, idle, firstWorkerOf };
}
