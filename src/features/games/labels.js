import { expiresAt } from '@basketball/functions/domain/games.js';
import { teamSize } from '@basketball/functions/domain/modes.js';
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

/** What to call a side (own, other, winners or losers), which in 1v1 is one player. */
export const sideTitle = (side, mode) => i18next.t(`games:side.${side}`, { count: teamSize(mode) });

/** Both sides with a `title`, the viewer's first. Onlookers see winners and losers. */
export function titledSides(game, viewerId) {
  const { own, other, played } = seenBy(game, viewerId);
  return Object.entries({ own, other }).map(([name, side]) => {
    const result = side.won ? 'winners' : 'losers';
    return { ...side, title: sideTitle(played ? name : result, game.mode) };
  });
}
