import { createHash } from 'node:crypto';
import { playersOf, resultKey } from '../domain/games.js';
import { dataOf, doc } from '../lib/firestore.js';
import { denied, notFound } from '../lib/refusals.js';

export const gameRef = (gameId) => doc('games', gameId);
export const noteRef = (gameId, noteId) => gameRef(gameId).collection('notes').doc(noteId);

/** A short name for a game's sides and score. */
export const fingerprintOf = (game) =>
  createHash('sha256').update(resultKey(game)).digest('hex').slice(0, 32);

/** A game as the domain takes it, with its times in milliseconds, or null. */
export function gameOf(snapshot) {
  const game = dataOf(snapshot);
  return (
    game && { ...game, playedAt: game.playedAt.toMillis(), createdAt: game.createdAt.toMillis() }
  );
}

/** `reader` is a transaction or the database. Games that don't exist are left out. */
export async function readGames(reader, gameIds) {
  if (gameIds.length === 0) return [];
  const snapshots = await reader.getAll(...gameIds.map(gameRef));
  return snapshots.map(gameOf).filter(Boolean);
}

export const readGame = async (reader, gameId) => (await readGames(reader, [gameId]))[0];

export function requireNamedIn(game, playerId) {
  if (!game) throw notFound('game-not-found');
  if (!playersOf(game).includes(playerId)) throw denied('not-in-game');
  return game;
}

export const requireOwnGame = async (reader, gameId, playerId) =>
  requireNamedIn(await readGame(reader, gameId), playerId);
