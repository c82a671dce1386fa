import { FieldValue } from 'firebase-admin/firestore';
import { standingFields } from '../domain/board.js';
import { pageOf, resultOf, toLine } from '../domain/history.js';
import { pairsIn } from '../domain/pairs.js';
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

/** The fields of a ModeRating that follow from its record. */
export const recordFields = (record) => ({
  ...record,
  ...standingFields(record),
  updatedAt: FieldValue.serverTimestamp(),
});
