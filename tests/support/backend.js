import { setTimeout as sleep } from 'node:timers/promises';
import { db } from '../../functions/lib/admin.js';
import { dataOf } from '../../functions/lib/firestore.js';

const PATIENCE_MS = 45_000;

/** A document as the server sees it, or null. */
export const stored = async (path) => dataOf(await db().doc(path).get());

/** Retries an assertion until the trigger that it waits for has run. */
export async function eventually(assertion) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** For `expect(call).rejects.toMatchObject(refusal(…))`. */
export const refusal = (code, reason, details) => ({
  code: `functions/${code}`,
  details: { reason, ...details },
});
