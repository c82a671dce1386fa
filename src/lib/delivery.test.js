import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { createStore } from 'zustand';
import { startDelivery } from './delivery.js';
import { refusal } from './errors.js';

const storeOf = (...lanes) =>
  createStore(() => ({ items: lanes.map((lane, id) => ({ id, lane })) }));
const start = (store, send) => startDelivery({ store, send, connection: onlineManager });

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

test('nothing is lost or reordered by failures, lost replies and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('a', 'b', 'c')),
      fc.array(fc.constantFrom('delivered', 'dropped', 'replyLost', 'restart')),
      async (lanes, script) => {
        const store = storeOf(...lanes);
        const queued = store.getState().items;
        const outcomes = [...script];
        const received = new Set();
        let stop;

        const send = async (item) => {
          await Promise.resolve();
          const outcome = outcomes.shift() ?? 'delivered';
          if (outcome !== 'dropped') received.add(item);
          if (outcome === 'restart') {
            stop();
            stop = start(store, send);
          } else if (outcome !== 'delivered') throw refusal('timeout');
        };
        stop = start(store, send);
        await jest.runAllTimersAsync();
        stop();

        const byLane = (items) => [...items].sort((x, y) => x.lane.localeCompare(y.lane));
        expect(byLane(received)).toEqual(byLane(queued));
        expect(store.getState().items).toEqual([]);
      },
    ),
  ));

test('a refused item stays with its reason, and the next one still goes', async () => {
  const store = storeOf('a', 'a');
  const stop = start(store, async ({ id }) => {
    if (id === 0) throw refusal('over-limit', { limit: 60 });
  });
  await jest.runAllTimersAsync();
  stop();
  expect(store.getState().items).toEqual([
    { id: 0, lane: 'a', refusal: { details: { reason: 'over-limit', limit: 60 } } },
  ]);
});

test('a stalled lane does not hold up another', async () => {
  const store = storeOf('stalled', 'clear');
  const stop = start(store, async ({ lane }) => lane === 'stalled' && new Promise(() => {}));
  await jest.runAllTimersAsync();
  stop();
  expect(store.getState().items).toEqual([{ id: 0, lane: 'stalled' }]);
});

test('items wait for the connection, and go as soon as it returns', () => {
  onlineManager.setOnline(false);
  const send = jest.fn();
  const stop = start(storeOf('a'), send);
  expect(send).not.toHaveBeenCalled();
  onlineManager.setOnline(true);
  expect(send).toHaveBeenCalledTimes(1);
  stop();
});

test('an item that keeps breaking the server holds up only its own id, and is still retried', async () => {
  const items = ['broken', 'broken', 'sound'].map((id, place) => ({ id, place, lane: 'a' }));
  const store = createStore(() => ({ items }));
  const received = [];
  let isMended = false;
  const stop = start(store, async ({ place }) => {
    if (place === 0 && !isMended) throw refusal('internal');
    received.push(place);
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(received).toEqual([2]);
  expect(store.getState().items).toEqual([{ ...items[0], isStuck: true }, items[1]]);

  isMended = true;
  await jest.runAllTimersAsync();
  stop();
  expect(received).toEqual([2, 0, 1]);
});
