import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { signedInCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { reindexPlayer } from '../search/nameIndex.js';
import { requireFreeName } from './names.js';
import { place, position, readHome, readName } from './profileFields.js';
import { accountRef, nameRef, playerRef } from './refs.js';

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
  (input, { authId }) => {
    const player = newPlayer(authId, input);
    const playerId = player.id;

    return transact(async (transaction) => {
      // A retry after a lost reply gets the same player.
      const account = await transaction.get(accountRef(authId));
      if (account.exists) return { playerId: account.get('playerId') };
      await requireFreeName(transaction, player.displayName, playerId);

      transaction.create(accountRef(authId), { playerId });
      transaction.set(nameRef(player.displayName), { playerId });
      transaction.create(playerRef(playerId), player);
      await reindexPlayer(transaction, null, player);
      return { playerId };
    });
  },
);
