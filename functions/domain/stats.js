import { NEW_STANDING } from './elo.js';
import { isWin } from './history.js';

const RECENT_GAMES = 10;

/** A player's record in a mode before their first game. */
export const NEW_RECORD = {
  ...NEW_STANDING,
  stats: {
    pointsFor: 0,
    pointsAgainst: 0,
    lastTen: [],
    streak: null,
    longestWinStreak: null,
    longestLossStreak: null,
    peak: null,
    bestWin: null,
    biggestWin: null,
  },
};

export const marginOf = ({ pointsFor, pointsAgainst }) => pointsFor - pointsAgainst;

/**
 * A record after one more result. Each best is `{ value, gameId, playedAt }`, and stays with the
 * game that reached it first.
 */
export function addResult({ rating, wins, losses, stats }, result) {
  const { gameId, playedAt } = result;
  const won = isWin(result);
  const streak = { won, length: stats.streak?.won === won ? stats.streak.length + 1 : 1 };
  const best = (held, value, isEligible = true) =>
    isEligible && (!held || value > held.value) ? { value, gameId, playedAt } : held;

  return {
    rating: rating + result.gain,
    wins: wins + Number(won),
    losses: losses + Number(!won),
    stats: {
      pointsFor: stats.pointsFor + result.pointsFor,
      pointsAgainst: stats.pointsAgainst + result.pointsAgainst,
      lastTen: [...stats.lastTen, won].slice(-RECENT_GAMES),
      streak,
      longestWinStreak: best(stats.longestWinStreak, streak.length, won),
      longestLossStreak: best(stats.longestLossStreak, streak.length, !won),
      peak: best(stats.peak, rating + result.gain),
      bestWin: best(stats.bestWin, result.opponentRating, won),
      biggestWin: best(stats.biggestWin, marginOf(result), won),
    },
  };
}
