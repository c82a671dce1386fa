import { setTimeout as sleep } from 'node:timers/promises';

// The app gives up on a call after 8 s, so the longest stall delivers a request after its retry began.
const STALLS_MS = [300, 600, 1200, 2500, 9500];

const hold = (phone, direction, ms) =>
  Promise.race(phone.relays.map((relay) => relay.hold(direction, ms)));

/** Lets requests through, and does `then` to the phone before any reply can reach it. */
async function beforeReplies(phone, ms, then) {
  hold(phone, 'replies', ms + 50);
  await sleep(ms);
  await then();
}

/** What can befall a phone as it starts an operation. */
export const FAULTS = {
  'dropped connections': (phone, pick) => sleep(pick([1, 10, 40])).then(phone.cut),
  'lost replies': (phone) => beforeReplies(phone, 500, phone.cut),
  'stalled connections': (phone, pick) =>
    hold(phone, pick(['requests', 'replies']), pick(STALLS_MS)),
  'restarted clients': (phone, pick) => beforeReplies(phone, pick([1, 40, 500]), phone.restart),

  async 'spells offline'(phone, pick) {
    phone.setOnline(false);
    phone.cut();
    await (pick([true, false]) ? phone.restart() : sleep(500));
    phone.setOnline(true);
  },
};
