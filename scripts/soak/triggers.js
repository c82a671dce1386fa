import * as functions from '../../functions/index.js';
import { db } from '../../functions/lib/admin.js';
import { asRefusal } from '../../functions/lib/refusals.js';

const patternOf = (trigger) => trigger.__endpoint?.eventTrigger?.eventFilterPathPatterns.document;

const TRIGGERS = Object.entries({ ...functions, ...functions.testMoney })
  .filter(([, trigger]) => patternOf(trigger))
  .map(([name, trigger]) => ({
    name,
    run: trigger.run,
    paths: new RegExp(`^${patternOf(trigger).replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    isCreateOnly: trigger.__endpoint.eventTrigger.eventType.endsWith('.created'),
  }));

const deliver = (run, event) =>
  run(event).catch((error) =>
    asRefusal(error).code === 'unavailable' ? deliver(run, event) : Promise.reject(error),
  );

const versionOf = (snapshot) => snapshot.updateTime?.valueOf();

/**
 * The emulator delivers an event once and never retries it, where production may do both. So this
 * keeps the `events` that it is shown, and each can be run again in this process, however stale.
 */
export async function recordEvents() {
  const absent = await db().doc('games/absent').get();
  const lastSeen = new Map();
  const events = [];

  /** Keeps the event for whatever has happened to a document since it was last noted. */
  async function note(path) {
    const after = await db().doc(path).get();
    const before = lastSeen.get(path) ?? absent;
    if (after.readTime < before.readTime || versionOf(after) === versionOf(before)) return;
    lastSeen.set(path, after);

    const { name, run, paths, isCreateOnly } = TRIGGERS.find((one) => one.paths.test(path));
    if (isCreateOnly && before.exists) return;
    const data = isCreateOnly ? after : { before, after };
    events.push({
      name,
      at: ((before.exists ? after.updateTime : after.createTime) ?? before.readTime).toMillis(),
      deliver: () => deliver(run, { data, params: paths.exec(path).groups }),
    });
  }

  return { events, note };
}
