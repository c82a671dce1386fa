import { z } from 'zod';
import { MINUTE } from '../domain/time.js';
import { signedInCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { denied } from '../lib/refusals.js';
import { accountRef, deletionRef } from '../players/refs.js';
import { requireSettled } from '../tournaments/erase.js';
import { eraseIdentity } from './finishDeletion.js';

const PASSWORD_IS_FRESH_FOR = 5 * MINUTE;

/** With the account gone, rules and callables refuse the player, so nothing new appears mid-erase. */
const closeAccount = (authId, options) =>
  transact(async (transaction) => {
    const [account, deletion] = await transaction.getAll(accountRef(authId), deletionRef(authId));
    if (deletion.exists) return deletion.get('playerId');
    if (!account.exists) throw denied('no-profile');

    const playerId = account.get('playerId');
    await requireSettled(transaction, playerId, options);
    transaction.delete(account.ref);
    transaction.create(deletion.ref, { playerId });
    return playerId;
  });

/** Answers once the player is gone. What they leave can be large, so a trigger erases that. */
export const deleteAccount = signedInCall(
  { forfeitPrizes: z.boolean().nullish() },
  async (options, { authId, token }) => {
    const isPasswordFresh = Date.now() - token.auth_time * 1000 < PASSWORD_IS_FRESH_FOR;
    if (!isPasswordFresh) throw denied('password-needed');
    await eraseIdentity(authId, await closeAccount(authId, options));
  },
);
