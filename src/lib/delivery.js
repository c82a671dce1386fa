import { isTransient, reasonOf } from './errors.js';

const retryDelay = (failures) => Math.min(500 * 2 ** failures, 15_000);

/**
 * Sends a store's `items` until the returned `stop` is called. Items of one `lane` go in order,
 * one at a time. An item leaves the store once the server has it. If the server refuses it, it
 * stays, with its `refusal`.
 */
export function startDelivery({ store, send, connection }) {
  const sending = new Set();
  const retryTimers = new Map();
  const failures = new Map();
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

  async function deliver(item) {
    sending.add(item.lane);
    const [{ reason: error }] = await Promise.allSettled([send(item)]);
    sending.delete(item.lane);
    if (isStopped) return;
    if (error && isTransient(error)) return retryLater(item.lane);

    failures.delete(item.lane);
    if (!error) return replace(item);
    replace(item, { ...item, refusal: { details: { ...error.details, reason: reasonOf(error) } } });
  }

  function sendWaiting() {
    if (!connection.isOnline()) return;
    for (const item of store.getState().items) {
      if (!item.refusal && !sending.has(item.lane) && !retryTimers.has(item.lane)) deliver(item);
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
