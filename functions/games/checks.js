import { isRatable, playersOf } from '../domain/games.js';
import { DAILY_LIMIT } from '../domain/limits.js';
import { DAY } from '../domain/time.js';
import { collection } from '../lib/firestore.js';
import { blockRef, playerRef } from '../players/refs.js';
import { readVersions } from './versions.js';

const countOf = async (query) => (await query.count().get()).data().count;

// The past can't change, so this takes no lock. The count includes the game itself, and any that
// were written in the same instant.
async function isOverDailyLimit({ submittedBy, createdAt, tournamentMatchId }) {
  const lastDay = collection('games')
    .where('submittedBy', '==', submittedBy)
    .where('createdAt', '>', new Date(createdAt - DAY))
    .where('createdAt', '<', new Date(createdAt + 1));
  const exceeds = async (most) => (await countOf(lastDay.limit(most + 1))) > most;
  if (tournamentMatchId || !(await exceeds(DAILY_LIMIT.games))) return false;

  // A host's results carry the captain's id, and must not use up the captain's day. Ordering by a
  // field leaves out the games without it.
  const hosted = await countOf(lastDay.orderBy('createdAt').orderBy('tournamentMatchId'));
  return exceeds(DAILY_LIMIT.games + hosted);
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
  // A moderator's edits don't pass through the rules.
  if (!isRatable(game)) return 'bad-result';
  const [isOverLimit, lineupFlaw, versions] = await Promise.all([
    isOverDailyLimit(game),
    findLineupFlaw(reader, game),
    readVersions(reader, game),
  ]);
  return isOverLimit ? 'daily-limit' : (lineupFlaw ?? versions.flaw);
}
