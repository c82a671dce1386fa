import { setImmediate as nextTurn } from 'node:timers/promises';

const PASSED_ON = ['get', 'set', 'update', 'delete'];

/**
 * A transaction whose `getAll` calls go out as one request when they are made together, with each
 * document in it once. Separate checks can then each ask for what they need.
 */
export function withBatchedReads(transaction) {
  let batch = null;

  async function send(refs) {
    await nextTurn();
    batch = null;
    const snapshots = await transaction.getAll(...refs.values());
    return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  }

  async function getAll(...wanted) {
    const refs = batch?.refs ?? new Map();
    batch ??= { refs, reply: send(refs) };
    for (const ref of wanted) refs.set(ref.path, ref);
    const snapshots = await batch.reply;
    return wanted.map(({ path }) => snapshots.get(path));
  }

  const methods = PASSED_ON.map((name) => [name, transaction[name].bind(transaction)]);
  return { ...Object.fromEntries(methods), getAll };
}
