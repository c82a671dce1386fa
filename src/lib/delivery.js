import { isTransient, reasonOf } from './errors.js';

// An uncaught server error has these reasons, and may never clear.
const FAULTS = ['internal', 'unknown'];
const FAULTS_UNTIL_STUCK = 5;

const retryDelay = (failures) => Math.min(500 * 2 ** failures, 15_000);

/**
 * Sends a store's `items` until the returned `stop` is called. Items of one `lane` go in order,
 * one at a time. An item leaves the store once the server has it. If the server refuses it, it
 * stays, with its `refusal`. One that keeps meeting a fault is marked `isStuck`: it is still
 * retried, but holds up only the items that share its id.
 */
export function startDelivery({ store, send, connection }) {
  const sending = new Set();
  const retryTimers = new Map();
  const failures = new Map();
  const faults = new WeakMap();
  let isStopped = false;

  const replace = (item, ...replacement) =>
    store.setState(({ items }) => ({
      items: items.flatMap((other) => (other === item ? replacement : [other])),
    }));

  function retryLater(lane) {
    failures.set(lane, (failures.get(lane) ?? 0) + 1);
    const retry = () => {
      retryTimers.delete(lane);
      sendWaiting();
    };
    retryTimers.set(lane, setTimeout(retry, retryDelay(failures.get(lane))));
  }

  function noteFault(item) {
    faults.set(item, (faults.get(item) ?? 0) + 1);
    if (faults.get(item) === FAULTS_UNTIL_STUCK) replace(item, { ...item, isStuck: true });
  }

  async function deliver(item, lane) {
    sending.add(lane);
    const [{ reason: error }] = await Promise.allSettled([send(item)]);
    sending.delete(lane);
    if (isStopped) return;
    if (error && isTransient(error)) {
      retryLater(lane);
      if (FAULTS.includes(reasonOf(error))) noteFault(item);
      return;
    }

    failures.delete(lane);
    if (!error) return replace(item);
    replace(item, { ...item, refusal: { details: { ...error.details, reason: reasonOf(error) } } });
  }

  function sendWaiting() {
    if (!connection.isOnline()) return;
    const waiting = store.getState().items.filter(({ refusal }) => !refusal);
    const stuckIds = waiting.filter(({ isStuck }) => isStuck).map(({ id }) => id);
    for (const item of waiting) {
      const lane = stuckIds.includes(item.id) ? `stuck/${item.id}` : item.lane;
      if (!sending.has(lane) && !retryTimers.has(lane)) deliver(item, lane);
    }
  }

  function cancelRetries() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  const subscriptions = [
    store.subscribe(sendWaiting),
    connection.subscribe(() => {
      cancelRetries();
      sendWaiting();
    }),
  ];
  sendWaiting();

  return function stop() {
    isStopped = true;
    cancelRetries();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
