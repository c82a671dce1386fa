import { useQuery } from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore';
import { createOnce, liveList } from '../../lib/firestore.js';
import { request } from '../../lib/request.js';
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

export function rateOpponent({ gameId, rateeId, stars }) {
  const raterId = myId();
  const path = ['sportsmanshipRatings', [gameId, raterId, rateeId].join('_')];
  return request(() => createOnce(path, { gameId, raterId, rateeId, stars }));
}
