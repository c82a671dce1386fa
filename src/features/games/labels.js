import { expiresAt } from '@basketball/functions/domain/games.js';
import { HOUR, MINUTE } from '@basketball/functions/domain/time.js';
import i18next from 'i18next';
import { seenBy } from './sides.js';

/** "+16" or "−16". A change of nothing takes the sign of its result. */
export const signed = (change, isGain = change >= 0) => `${isGain ? '+' : '−'}${Math.abs(change)}`;

/** Nothing is certain, so a chance never rounds to 0 or 100. */
export const percentOf = (chance) => Math.min(Math.max(Math.round(chance * 100), 1), 99);

export function timeLeft({ createdAt }, now) {
  const left = expiresAt(createdAt) - Math.max(now, createdAt);
  return left > HOUR
    ? i18next.t('games:hoursLeft', { count: Math.round(left / HOUR) })
    : i18next.t('games:minutesLeft', { count: Math.ceil(left / MINUTE) });
}

/** "21–15", with the score of `playerId`'s side first. */
export function scoreLine(game, playerId) {
  const { own, other } = seenBy(game, playerId);
  return i18next.t('games:score', { own: own.score, other: other.score });
}

/** What to call the two sides that `seenBy` gives. */
export function sideTitles({ own, other, played }) {
  const title = (side, { won }) =>
    i18next.t(played ? `games:side.${side}` : `games:side.${won ? 'winners' : 'losers'}`);
  return { own: title('own', own), other: title('other', other) };
}
