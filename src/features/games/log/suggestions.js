import { playersOf } from '@basketball/functions/domain/games.js';
import { HOUR } from '@basketball/functions/domain/time.js';
import { seenBy } from '../sides.js';

// Counted in hours, so that a run that goes past midnight is still one run.
const RUN_LENGTH = 12 * HOUR;
const BENCH_SIZE = { usual: 8, run: 18 };

const newestFirst = (games) => [...games].sort((a, b) => b.playedAt - a.playedAt);

/**
 * Who to offer for `side` (own or other) of a new game: everyone in today's run, then those who
 * were last on that side, then the rest. Each is `{ playerId, side, isToday }`. Nobody across
 * a block is offered: of your known `lists`, someone who blocks you has left `played`.
 */
export function suggestPlayers(games, { me, side, taken, lists, now }) {
  const { played = {}, blocked = {} } = lists;
  // A game that someone else logged adds to `played` only once it is Verified.
  const notYetListed = games
    .filter(({ status, submittedBy }) => status === 'Pending' && submittedBy !== me)
    .flatMap(playersOf);
  const isOffered = (id) => (id in played || notYetListed.includes(id)) && !(id in blocked);

  const people = new Map();
  for (const game of newestFirst(games)) {
    const isToday = now - game.playedAt < RUN_LENGTH;
    for (const theirSide of ['own', 'other']) {
      for (const playerId of seenBy(game, me)[theirSide].playerIds) {
        if (!people.has(playerId)) people.set(playerId, { playerId, side: theirSide, isToday });
      }
    }
  }
  return [...people.values()]
    .filter(({ playerId }) => isOffered(playerId) && !taken.includes(playerId))
    .sort((a, b) => b.isToday - a.isToday || (b.side === side) - (a.side === side))
    .filter(({ isToday }, place) => place < (isToday ? BENCH_SIZE.run : BENCH_SIZE.usual));
}

/** The courts of `games`, newest first, each once however it was capitalised. */
export function recentCourts(games) {
  const courts = newestFirst(games).flatMap(({ courtName }) => courtName || []);
  const keys = courts.map((court) => court.toLowerCase());
  return courts.filter((_court, index) => keys.indexOf(keys[index]) === index);
}
