import { expiresAt } from '@basketball/functions/domain/games.js';

/** A game from one player's side. Someone who didn't play sees it from the submitter's. */
export function seenBy({ teamA, teamB, scoreA, scoreB }, playerId) {
  const sides = [
    { playerIds: teamA, score: scoreA, won: scoreA > scoreB },
    { playerIds: teamB, score: scoreB, won: scoreB > scoreA },
  ];
  const [own, other] = teamB.includes(playerId) ? sides.reverse() : sides;
  return { own, other, played: own.playerIds.includes(playerId) };
}

/** A game is over at its deadline, though the server's sweep marks it a little later. */
export const statusAt = ({ status, createdAt, isQueued }, now) =>
  status === 'Pending' && !isQueued && now >= expiresAt(createdAt) ? 'Expired' : status;

/** Each game once, as the earliest list has it. */
export function distinctGames(...lists) {
  const games = lists.flatMap((list) => list ?? []);
  return games.filter((game, index) => games.findIndex(({ id }) => id === game.id) === index);
}

export const isTurnOf = (playerId, game, now) =>
  statusAt(game, now) === 'Pending' && game.teamB.includes(playerId) && !game.unsent;
