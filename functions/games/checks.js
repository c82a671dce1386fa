import { playersOf } from '../domain/games.js';
import { DAILY_LIMIT } from '../domain/limits.js';
import { DAY } from '../domain/time.js';
import { collection } from '../lib/firestore.js';
import { blockRef, playerRef } from '../players/refs.js';
import { readVersions } from './versions.js';

// The past can't change, so this takes no lock. The count includes the game itself, and any that
// were written in the same instant.
async function isOverDailyLimit({ submittedBy, createdAt }) {
  const logged = await collection('games')
    .where('submittedBy', '==', submittedBy)
    .where('createdAt', '>', new Date(createdAt - DAY))
    .where('createdAt', '<', new Date(createdAt + 1))
    .limit(DAILY_LIMIT.games + 1)
    .count()
    .get();
  return logged.data().count > DAILY_LIMIT.games;
}

async function findLineupFlaw(reader, game) {
  const players = playersOf(game).map(playerRef);
  const blocks = playersOf(game)
    .filter((playerId) => playerId !== game.submittedBy)
    .flatMap((otherId) => [
      blockRef(otherId, game.submittedBy),
      blockRef(game.submittedBy, otherId),
    ]);
  const exists = (await reader.getAll(...players, ...blocks)).map((snapshot) => snapshot.exists);
  if (exists.slice(0, players.length).includes(false)) return 'unknown-player';
  return exists.slice(players.length).includes(true) ? 'blocked' : null;
}

/** What the rules can't check: why a Pending game may not count, or null. */
export async function findFlaw(reader, game) {
  const [isOverLimit, lineupFlaw, versions] = await Promise.all([
    isOverDailyLimit(game),
    findLineupFlaw(reader, game),
    readVersions(reader, game),
  ]);
  return isOverLimit ? 'daily-limit' : (lineupFlaw ?? versions.flaw);
}
