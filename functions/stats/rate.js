import { boardFields } from '../domain/board.js';
import { gamesPlayed, rateGame } from '../domain/elo.js';
import { playersOf, pointsOf } from '../domain/games.js';
import { resultOf } from '../domain/history.js';
import { NEW_RECORD, addResult } from '../domain/stats.js';
import { modeRatingRef, playerRef } from '../players/refs.js';
import { enterChanges, saveModeRating } from './entries.js';

async function readLineup(transaction, game, unwritten) {
  const playerIds = playersOf(game);
  const snapshots = await transaction.getAll(
    ...playerIds.flatMap((playerId) => [playerRef(playerId), modeRatingRef(playerId, game.mode)]),
  );
  const lineup = { players: {}, records: {} };
  playerIds.forEach((playerId, index) => {
    const [player, rating] = snapshots.slice(2 * index);
    lineup.players[playerId] = player.data();
    lineup.records[playerId] = {
      ...NEW_RECORD,
      sequence: 0,
      ...rating.data(),
      ...unwritten[rating.id],
    };
  });
  return lineup;
}

/**
 * Reads what rating a game takes, and returns the function that writes it. `unwritten` holds the
 * records, by ModeRating id, that this transaction has already changed. A deleted player counts
 * as new, and gets no documents.
 */
export async function prepareRating(transaction, game, unwritten = {}) {
  const { id: gameId, mode, playedAt } = game;
  const { players, records } = await readLineup(transaction, game, unwritten);
  const changes = rateGame(game, records)
    .filter(({ playerId }) => players[playerId])
    .map((change) => ({
      ...change,
      ...pointsOf(game, change.playerId),
      gameId,
      mode,
      playedAt,
      gamesBefore: gamesPlayed(records[change.playerId]),
      sequence: records[change.playerId].sequence + 1,
    }));

  return function write() {
    enterChanges(transaction, changes);
    for (const change of changes) {
      const { playerId, sequence } = change;
      saveModeRating(transaction, {
        playerId,
        mode,
        sequence,
        ...addResult(records[playerId], resultOf(change)),
        ...boardFields(players[playerId]),
      });
    }
  };
}
