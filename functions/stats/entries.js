import { FieldValue } from 'firebase-admin/firestore';
import { standingFields } from '../domain/board.js';
import { gamesPlayed } from '../domain/elo.js';
import { pageOf, resultOf, toLine } from '../domain/history.js';
import { pairsIn } from '../domain/pairs.js';
import { modeRatingRef, playerRef } from '../players/refs.js';
import { changeRef, historyRef, pairRef } from './refs.js';

// History and pair records are merged into, never read, so a game costs the same at any age.
const MERGE = { merge: true };

function setHistoryLine(transaction, { playerId, mode, sequence }, line) {
  const key = { playerId, mode, page: pageOf(sequence) };
  transaction.set(historyRef(key), { ...key, lines: { [sequence]: line } }, MERGE);
}

function countPairs(transaction, changes, step) {
  for (const { playerIds, ending } of pairsIn(changes)) {
    const counts = { [ending]: FieldValue.increment(step) };
    transaction.set(pairRef(playerIds), { playerIds, [changes[0].mode]: counts }, MERGE);
  }
}

/** Writes one game's RatingChanges, with their history lines and pair records. */
export function enterChanges(transaction, changes) {
  for (const change of changes) {
    const times = { playedAt: new Date(change.playedAt), createdAt: FieldValue.serverTimestamp() };
    transaction.set(changeRef(change), { ...change, ...times });
    setHistoryLine(transaction, change, toLine(resultOf(change)));
  }
  countPairs(transaction, changes, 1);
}

export function strikeChanges(transaction, changes) {
  for (const change of changes) {
    transaction.delete(changeRef(change));
    setHistoryLine(transaction, change, FieldValue.delete());
  }
  countPairs(transaction, changes, -1);
}

/** Writes a ModeRating, with the fields that boards sort by and the copy that search rows show. */
export function saveModeRating(transaction, modeRating) {
  const { playerId, mode, rating } = modeRating;
  transaction.set(modeRatingRef(playerId, mode), {
    ...modeRating,
    ...standingFields(modeRating),
    updatedAt: FieldValue.serverTimestamp(),
  });
  const shown = gamesPlayed(modeRating) > 0 ? rating : FieldValue.delete();
  transaction.update(playerRef(playerId), { [`ratings.${mode}`]: shown });
}
