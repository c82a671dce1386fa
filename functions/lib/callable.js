import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { db } from './admin.js';
import { doc } from './firestore.js';
import { asRefusal, denied, unauthenticated } from './refusals.js';
import { parseInput } from './schemas.js';

/** A token outlives its deleted user by up to an hour, so the account is what proves a live player. */
export async function requirePlayerId(authId, reader = db()) {
  const [account] = await reader.getAll(doc('accounts', authId));
  if (!account.exists) throw denied('no-profile');
  return account.get('playerId');
}

/**
 * A callable for anyone signed in. `fields` is a zod shape; the client SDK sends undefined as null,
 * so optional fields are `.nullish()`.
 */
export const signedInCall = (fields, handle) => {
  const schema = z.object(fields);
  return onCall(async ({ auth, data }) => {
    if (!auth) throw unauthenticated('signed-out');
    try {
      return await handle(parseInput(schema, data), { authId: auth.uid, token: auth.token });
    } catch (error) {
      throw asRefusal(error);
    }
  });
};

/** A callable for live players. The handler gets `(input, { playerId, authId })`. */
export const playerCall = (fields, handle) =>
  signedInCall(fields, async (input, { authId }) =>
    handle(input, { authId, playerId: await requirePlayerId(authId) }),
  );
