// Verified games are listed by result and day, so that finding a twin takes no query.
import { FieldValue } from 'firebase-admin/firestore';
import { TWIN_WINDOW, areTwins } from '../domain/games.js';
import { doc } from '../lib/firestore.js';
import { fingerprintOf, readGames } from './refs.js';

const listRef = (game, instant) =>
  doc('gamesByResult', `${fingerprintOf(game)}_${Math.floor(instant / (2 * TWIN_WINDOW))}`);

export function listResult(transaction, game) {
  const gameIds = FieldValue.arrayUnion(game.id);
  transaction.set(listRef(game, game.playedAt), { gameIds }, { merge: true });
}

export async function findVerifiedTwin(transaction, game) {
  const lists = await transaction.getAll(
    listRef(game, game.playedAt - TWIN_WINDOW),
    listRef(game, game.playedAt + TWIN_WINDOW),
  );
  const gameIds = lists.flatMap((list) => list.get('gameIds') ?? []);
  const candidates = await readGames(transaction, gameIds);
  return candidates.find((other) => other.status === 'Verified' && areTwins(game, other));
}
