import { FieldValue } from 'firebase-admin/firestore';
import { transact } from '../lib/firestore.js';
import { prepareRating } from '../stats/rate.js';
import { prepareTakeBack } from '../stats/takeBack.js';
import { outcomeFields, replacedBy } from './outcomes.js';
import { fingerprintOf, gameRef, readGame } from './refs.js';
import { listResult } from './twins.js';
import { readVersions } from './versions.js';

const couldStillCount = ({ status }) => status !== 'Cancelled' && status !== 'Expired';

/** False from a moderator's edit until the ratings and the server's fields have caught up. */
export const isSettled = (game) =>
  game.status === (game.settledAs ?? 'Pending') &&
  game.ratedAs === (game.status === 'Verified' ? fingerprintOf(game) : undefined);

/**
 * Every change of status goes through here, which is what makes a game rated exactly when it is
 * Verified. This only reads. The function that it returns writes, and returns the outcome: the
 * `wanted` one, unless another version of the game already counts.
 */
export async function prepareSettlement(transaction, game, wanted) {
  const versions = wanted.status === 'Verified' ? await readVersions(transaction, game) : null;
  const outcome = versions?.counted ? replacedBy(versions.counted.id) : wanted;
  const counts = outcome.status === 'Verified';
  const takeBack = game.ratedAs ? await prepareTakeBack(transaction, game.id) : null;
  const rate = counts ? await prepareRating(transaction, game, takeBack?.records) : null;

  return function write() {
    takeBack?.write();
    if (counts) {
      rate();
      listResult(transaction, game);
      versions.enlist();
      for (const { id } of versions.others.filter(couldStillCount)) {
        transaction.update(gameRef(id), outcomeFields(replacedBy(game.id)));
      }
    }
    transaction.update(gameRef(game.id), {
      ...outcomeFields(outcome),
      ratedAs: counts ? fingerprintOf(game) : FieldValue.delete(),
      ...(counts && { correctedBy: FieldValue.delete() }),
    });
    return outcome;
  };
}

export async function settle(transaction, game, wanted) {
  const write = await prepareSettlement(transaction, game, wanted);
  return write();
}

export const closeIfPending = (gameId, outcome) =>
  transact(async (transaction) => {
    const game = await readGame(transaction, gameId);
    if (game?.status === 'Pending') await settle(transaction, game, outcome);
  });
