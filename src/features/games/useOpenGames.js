import { useNow } from '../../hooks/useNow.js';
import { LIST_LENGTH, useMyGames } from './api.js';
import { useUnsentGames } from './outboxApi.js';
import { statusAt } from './sides.js';

/** The query of `toAnswer` or `awaited`, less the games that have run out or are in the outbox. */
export function useOpenGames(list) {
  const [query, unsent, now] = [useMyGames(list), useUnsentGames(), useNow()];
  const isOpen = (game) =>
    statusAt(game, now) === 'Pending' && !unsent.some(({ id }) => id === game.id);
  return {
    query,
    games: query.data?.filter(isOpen) ?? [],
    isCutShort: query.data?.length >= LIST_LENGTH[list],
  };
}

/** How many games need the player: those to answer, and those that the server refused. */
export function useGamesBadge() {
  const { games, isCutShort } = useOpenGames('toAnswer');
  const count = games.length + useUnsentGames().filter(({ unsent }) => unsent.refusal).length;
  return isCutShort && count > 0 ? `${count}+` : count;
}
