import { playersOf, resultKey } from '../../../functions/domain/games.js';
import { auditRatings } from '../../../functions/stats/audit.js';
import { differ, differInIds, storedIn } from '../differences.js';

const STATUS_AFTER = { approve: 'Verified', dispute: 'Disputed', withdraw: 'Cancelled' };

/** Every acknowledged answer must be the game's outcome, and no outcome may come from nowhere. */
function checkOutcome(game, league) {
  const answers = league.acknowledged('answer').filter(({ gameId }) => gameId === game.id);
  const [answered = 'Pending', ...rivals] = new Set(
    answers.map((one) => STATUS_AFTER[one.decision]),
  );
  const ruling = league.rulings.get(game.id);
  const mayBeReplaced = ruling || ['Pending', 'Disputed'].includes(answered);
  if (mayBeReplaced && game.cancelReason === 'corrected') return [];
  if (ruling) return differ(`games/${game.id}, moderated`, game.status, ruling);
  return [
    ...differ(`games/${game.id}`, [game.status], [answered, ...rivals]),
    ...answers.flatMap(({ reply }) =>
      differ(`games/${game.id} verifiedBy`, game.verifiedBy, reply.verifiedBy),
    ),
  ];
}

function checkVerified(game, games, notifications) {
  const told = notifications
    .filter(({ link, type }) => link === `/games/${game.id}` && type === 'games:push.verified')
    .map(({ playerId }) => playerId);
  const audience = playersOf(game).filter((playerId) => playerId !== game.verifiedBy);
  const countsTwice = games.get(game.correctionOf)?.status === 'Verified';
  return [
    ...differ(`games/${game.id} was announced to`, told.sort(), audience.sort()),
    ...differ(`games/${game.id} counts beside its original`, countsTwice, false),
  ];
}

function checkStars(player, ratings, games) {
  const counted = ratings.filter(
    ({ rateeId, gameId }) => rateeId === player.id && games.get(gameId).status === 'Verified',
  );
  const { sportsmanshipCount: count, sportsmanshipAvg: average } = player;
  return differ(
    `players/${player.id} ratings and stars`,
    [count, Math.round(count * average)],
    [counted.length, counted.reduce((sum, { stars }) => sum + stars, 0)],
  );
}

export async function checkGames(league) {
  const [games, players, ratings, notifications] = await Promise.all(
    ['games', 'players', 'sportsmanshipRatings', 'notifications'].map(storedIn),
  );
  const logged = [...league.acknowledged('game'), ...league.tournamentGames];
  const idOf = ({ id }) => id;
  return [
    ...differInIds('games', games, logged.map(idOf)),
    ...logged
      .filter(({ id }) => games.has(id))
      .flatMap((game) =>
        differ(`games/${game.id}`, resultKey(games.get(game.id)), resultKey(game)),
      ),
    ...[...games.values()].flatMap((game) => checkOutcome(game, league)),
    ...[...games.values()]
      .filter(({ status }) => status === 'Verified')
      .flatMap((game) => checkVerified(game, games, [...notifications.values()])),
    ...differInIds('stars', ratings, league.acknowledged('stars').map(idOf)),
    ...[...players.values()].flatMap((player) => checkStars(player, [...ratings.values()], games)),
    ...(await auditRatings()),
  ];
}
