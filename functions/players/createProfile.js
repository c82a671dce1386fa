import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { auth } from '../lib/admin.js';
import { signedInCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { unauthenticated } from '../lib/refusals.js';
import { reindex } from '../search/nameIndex.js';
import { requireFreeName } from './names.js';
import { place, position, readHome, readName } from './profileFields.js';
import { accountRef, deletionRef, nameRef, playerRef } from './refs.js';

const newPlayer = (authId, input) => ({
  id: randomUUID(),
  authId,
  displayName: readName(input.displayName),
  photoUrl: null,
  ...readHome(input),
  shareLocation: Boolean(input.position),
  ...input.position,
  isPro: false,
  proExpiresAt: null,
  roles: [],
  followerCount: 0,
  followingCount: 0,
  sportsmanshipAvg: 0,
  sportsmanshipCount: 0,
  createdAt: FieldValue.serverTimestamp(),
});

export const createProfile = signedInCall(
  {
    displayName: z.string(),
    city: place,
    state: place,
    country: place,
    position: position.nullish(),
  },
  async (input, { authId }) => {
    const player = newPlayer(authId, input);
    const playerId = player.id;
    // A deleted user's token lives on for up to an hour.
    const { users } = await auth().getUsers([{ uid: authId }]);
    if (users.length === 0) throw unauthenticated('signed-out');

    return transact(async (transaction) => {
      const [account, deletion] = await transaction.getAll(accountRef(authId), deletionRef(authId));
      if (deletion.exists) throw unauthenticated('signed-out');
      // A retry after a lost reply gets the same player.
      if (account.exists) return { playerId: account.get('playerId') };
      await requireFreeName(transaction, player.displayName, playerId);

      transaction.create(accountRef(authId), { playerId });
      transaction.set(nameRef(player.displayName), { playerId });
      transaction.create(playerRef(playerId), player);
      await reindex(transaction, { after: [player] });
      return { playerId };
    });
  },
);
