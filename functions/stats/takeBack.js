import { resultsIn } from '../domain/history.js';
import { NEW_RECORD, addResult } from '../domain/stats.js';
import { pagesOf } from '../lib/firestore.js';
import { modeRatingRef, playerRef } from '../players/refs.js';
import { saveModeRating, strikeChanges } from './entries.js';
import { changesOfGame, ownedBy } from './refs.js';

const PAGES_IN_MEMORY = 8;

// History is only ever written with its ModeRating, so the lock on that covers these reads too.
async function statsWithout({ playerId, mode, gameId }) {
  const history = ownedBy(playerId, 'ratingHistory').where('mode', '==', mode).orderBy('page');
  let record = NEW_RECORD;
  for await (const pages of pagesOf(history, PAGES_IN_MEMORY)) {
    record = pages
      .flatMap((page) => resultsIn(page.data()))
      .filter((result) => result.gameId !== gameId)
      .reduce(addResult, record);
  }
  return record.stats;
}

async function undo(transaction, change) {
  const { playerId, mode, before, after, won } = change;
  const [player, rating] = await transaction.getAll(
    playerRef(playerId),
    modeRatingRef(playerId, mode),
  );
  if (!player.exists || !rating.exists) return null;
  const record = {
    ...rating.data(),
    rating: rating.get('rating') - (after - before),
    wins: rating.get('wins') - Number(won),
    losses: rating.get('losses') - Number(!won),
    stats: await statsWithout(change),
  };
  return { change, id: rating.id, record };
}

/**
 * Reads what taking back a game's own rating changes takes. Later games stand. Returns `write`,
 * and the `records` that it will leave, by ModeRating id.
 */
export async function prepareTakeBack(transaction, gameId) {
  const { docs } = await transaction.get(changesOfGame(gameId));
  const attempts = await Promise.all(docs.map((change) => undo(transaction, change.data())));
  const undone = attempts.filter(Boolean);
  const changes = undone.map(({ change }) => change);

  return {
    records: Object.fromEntries(undone.map(({ id, record }) => [id, record])),
    write() {
      strikeChanges(transaction, changes);
      for (const { record } of undone) saveModeRating(transaction, record);
    },
  };
}
