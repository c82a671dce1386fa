import { z } from 'zod';
import { boardFields } from '../domain/board.js';
import { MODES } from '../domain/modes.js';
import { playerCall } from '../lib/callable.js';
import { transact } from '../lib/firestore.js';
import { denied, invalid } from '../lib/refusals.js';
import { reindex } from '../search/nameIndex.js';
import { announceListing } from '../search/spreadListing.js';
import { requireFreeName } from './names.js';
import { place, position, readHome, readName } from './profileFields.js';
import { modeRatingRef, nameRef, playerRef } from './refs.js';

function applyChanges({ lat, lng, ...player }, changes) {
  const latest = (field) => changes[field] ?? player[field];
  const shareLocation = latest('shareLocation');
  const knownPosition = changes.position ?? (player.shareLocation ? { lat, lng } : null);
  if (shareLocation && !knownPosition) throw invalid('position-needed', { field: 'position' });

  return {
    ...player,
    displayName: readName(latest('displayName')),
    ...readHome({ city: latest('city'), state: latest('state'), country: latest('country') }),
    shareLocation,
    ...(shareLocation && knownPosition),
  };
}

/** Changes the given parts of a profile, together with every copy of them. */
export const updateProfile = playerCall(
  {
    displayName: z.string().nullish(),
    city: place.nullish(),
    state: place.nullish(),
    country: place.nullish(),
    shareLocation: z.boolean().nullish(),
    position: position.nullish(),
  },
  (changes, { playerId }) =>
    transact(async (transaction) => {
      const [snapshot, ...ratings] = await transaction.getAll(
        playerRef(playerId),
        ...MODES.map((mode) => modeRatingRef(playerId, mode)),
      );
      if (!snapshot.exists) throw denied('no-profile');
      const before = snapshot.data();
      const after = applyChanges(before, changes);

      if (!nameRef(after.displayName).isEqual(nameRef(before.displayName))) {
        await requireFreeName(transaction, after.displayName, playerId);
        transaction.delete(nameRef(before.displayName));
        transaction.set(nameRef(after.displayName), { playerId });
      }
      transaction.set(snapshot.ref, after);
      for (const rating of ratings.filter(({ exists }) => exists)) {
        transaction.update(rating.ref, boardFields(after));
      }
      await reindex(transaction, { before: [before], after: [after] });
      announceListing(transaction, before, after);
      return { playerId };
    }),
);
