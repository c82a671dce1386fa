import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { startDelivery } from '../../src/lib/delivery.js';
import { reasonOf } from '../../src/lib/errors.js';
import { request } from '../../src/lib/request.js';
import { connect } from '../lib/client.js';
import { localStack } from '../lib/localStack.js';
import { openRelay } from './relay.js';

/** The app's `call` and `createOnce` are tied to its one sign-in, so each phone has its own. */
const asTheApp = ({ db, call }, playerId) => ({
  db,
  playerId,
  call: (name, input) => request(() => call(name, input)),
  createOnce: (path, data) =>
    setDoc(doc(db, path), data).catch(async (error) => {
      if (reasonOf(error) !== 'permission-denied') throw error;
      if (!(await request(() => getDocFromServer(doc(db, path)))).exists()) throw error;
    }),
});

/**
 * A player's phone: the client SDK behind `relays`, and the app's delivery loop over an outbox that
 * outlives a restart. `requests[kind].send(client, payload)` makes one attempt at an item.
 */
export async function openPhone({ playerId, email, password }, requests) {
  const { ports } = localStack();
  const relays = await Promise.all([ports.firestore, ports.functions].map(openRelay));
  const outbox = createStore(() => ({ items: [] }));
  const signal = createStore(() => ({ isOnline: true }));
  const replies = new Map();
  const cut = () => relays.forEach((relay) => relay.cut());

  async function launch() {
    const client = connect({ ...ports, firestore: relays[0].port, functions: relays[1].port });
    await signInWithEmailAndPassword(client.auth, email, password);
    const stopDelivery = startDelivery({
      store: outbox,
      connection: { isOnline: () => signal.getState().isOnline, subscribe: signal.subscribe },
      send: async ({ id, kind, payload }) =>
        replies.set(id, await requests[kind].send(asTheApp(client, playerId), payload)),
    });
    return function quit() {
      stopDelivery();
      cut();
      return deleteApp(client.db.app);
    };
  }

  const outcomeOf = (id) =>
    new Promise((resolve) => {
      const stopWatching = outbox.subscribe(({ items }) => {
        const item = items.find((queued) => queued.id === id);
        if (item && !item.refusal) return;
        stopWatching();
        resolve(item ? { refused: reasonOf(item.refusal) } : { reply: replies.get(id) });
      });
    });

  let running = launch();
  await running;

  return {
    playerId,
    relays,
    cut,
    setOnline: (isOnline) => signal.setState({ isOnline }),
    restart: () => (running = running.then((quit) => quit()).then(launch)),

    /** Queues an item, and resolves to the server's `{ reply }` or to why it was `{ refused }`. */
    send(kind, lane, payload) {
      const item = { id: randomUUID(), kind, lane, payload };
      const outcome = outcomeOf(item.id);
      outbox.setState(({ items }) => ({ items: [...items, item] }));
      return outcome;
    },
  };
}
