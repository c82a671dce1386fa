import { useQuery } from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore';
import { createNow, liveList } from '../../lib/firestore.js';
import { myId, useMyId } from '../../lib/session.js';

/** The ratings that the signed-in player has given for a game. */
export const useGivenRatings = (game) =>
  useQuery({
    queryKey: ['sportsmanship', game.id],
    ...liveList(
      ['sportsmanshipRatings'],
      where('raterId', '==', useMyId()),
      where('gameId', '==', game.id),
      limit(game.teamA.length),
    ),
  });

/** `chosen` is `{ [playerId]: stars }`. */
export function rateOpponents(gameId, chosen) {
  const raterId = myId();
  const rate = ([rateeId, stars]) => {
    const path = ['sportsmanshipRatings', [gameId, raterId, rateeId].join('_')];
    return createNow(path, { gameId, raterId, rateeId, stars });
  };
  return Promise.all(Object.entries(chosen).map(rate));
}
