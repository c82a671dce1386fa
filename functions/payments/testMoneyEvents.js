import { setTimeout as sleep } from 'node:timers/promises';
import { isEmulated } from '../lib/environment.js';
import { whenCreated } from '../lib/triggers.js';
import { receivePaymentEvent } from './events.js';

async function reportEvents({ data: transfer }) {
  for (const { delayMs, ...event } of transfer.get('events')) {
    await sleep(delayMs);
    await receivePaymentEvent({ ...event, key: transfer.id, externalRef: `test_${transfer.id}` });
  }
}

/** Stands where a real service's webhook would. A deploy finds no function in this group. */
export const testMoney = isEmulated()
  ? { report: whenCreated('testTransfers/{key}', reportEvents) }
  : {};
