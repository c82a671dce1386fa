import { collection, deleteAll, pagesOf, transact } from '../lib/firestore.js';
import { whenCreated } from '../lib/triggers.js';
import { playerRef } from '../players/refs.js';
import { gameRef } from './refs.js';

const RATINGS_AT_ONCE = 25;

const ratingsWith = (field, id) => collection('sportsmanshipRatings').where(field, '==', id);

function averageWith({ sportsmanshipAvg, sportsmanshipCount }, stars, step) {
  // Stars are whole, so rounding recovers their exact sum.
  const total = Math.round(sportsmanshipAvg * sportsmanshipCount) + step * stars;
  const count = sportsmanshipCount + step;
  return { sportsmanshipAvg: count > 0 ? total / count : 0, sportsmanshipCount: count };
}

/** Stars are in a player's average exactly while their game is Verified. */
const countStars = (ratingRef) =>
  transact(async (transaction) => {
    const rating = await transaction.get(ratingRef);
    if (!rating.exists) return;
    const { gameId, rateeId, stars, counted = false } = rating.data();
    const [game, ratee] = await transaction.getAll(gameRef(gameId), playerRef(rateeId));
    const counts = game.get('status') === 'Verified';

    if (!ratee.exists) {
      transaction.delete(ratingRef);
    } else if (counts !== counted) {
      transaction.update(ratee.ref, averageWith(ratee.data(), stars, counts ? 1 : -1));
      transaction.update(ratingRef, { counted: counts });
    }
  });

export async function recountStars(gameId) {
  const { docs } = await ratingsWith('gameId', gameId).get();
  for (const { ref } of docs) await countStars(ref);
}

const forgetRater = (ratingRef) =>
  transact(async (transaction) => {
    const { raterId, ...unsigned } = (await transaction.get(ratingRef)).data() ?? {};
    if (!raterId) return;
    transaction.delete(ratingRef);
    transaction.create(ratingRef.parent.doc(), unsigned);
  });

/** Stars that the player gave stay, unsigned, so that taking their game back still removes them. */
export async function eraseStars(playerId) {
  await deleteAll(ratingsWith('rateeId', playerId));
  for await (const page of pagesOf(ratingsWith('raterId', playerId), RATINGS_AT_ONCE)) {
    await Promise.all(page.map(({ ref }) => forgetRater(ref)));
  }
}

export const onSportsmanshipRated = whenCreated('sportsmanshipRatings/{ratingId}', ({ data }) =>
  countStars(data.ref),
);
