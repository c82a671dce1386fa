import { onlineManager } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { accountStore } from './accountStore.js';
import { startDelivery } from './delivery.js';

// Firestore's own queue is in memory on a phone, and dies with the app.
const useOutbox = accountStore('outbox', { items: [] });
const senders = new Map();

export const startOutbox = () =>
  startDelivery({
    store: useOutbox,
    connection: onlineManager,
    send: async (item) => senders.get(item.kind)(item),
  });

/**
 * One kind of queued write. `send(item)` must be safe to repeat. An item is
 * `{ id, lane, payload, queuedAt, isStuck?, refusal? }`, and `describeError` words a refusal.
 */
export function outboxFor(kind, send) {
  senders.set(kind, send);
  const without = (items, id) => items.filter((item) => item.kind !== kind || item.id !== id);

  return {
    /** Resolves once the item is on disk. It replaces an earlier item with the same id. */
    enqueue: ({ id, lane = id, payload }) =>
      useOutbox.setState(({ items }) => ({
        items: [...without(items, id), { kind, id, lane, payload, queuedAt: Date.now() }],
      })),
    discard: (id) => useOutbox.setState(({ items }) => ({ items: without(items, id) })),
    useItems: () =>
      useOutbox(useShallow(({ items }) => items.filter((item) => item.kind === kind))),
  };
}
