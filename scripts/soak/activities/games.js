import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { gameRef } from '../../../functions/games/refs.js';

const LANE = 'games';
const CLOSED = ['game-verified', 'game-disputed', 'game-cancelled'];
const idsOf = (phones) => phones.map(({ playerId }) => playerId);

export const requests = {
  game: {
    send: (client, { id, ...game }) =>
      client.createOnce(`games/${id}`, {
        ...game,
        status: 'Pending',
        playedAt: new Date(),
        createdAt: serverTimestamp(),
      }),
    writes: ({ id }) => [`games/${id}`],
  },
  answer: {
    send: (client, { gameId, decision }) =>
      decision === 'withdraw'
        ? client.call('withdrawGame', { gameId })
        : client.call('respondToGame', { gameId, decision, reason: 'Wrong', separateGame: true }),
    writes: ({ gameId }) => [`games/${gameId}`],
    refusals: CLOSED,
  },
  stars: {
    send: (client, { id, ...rating }) => client.createOnce(`sportsmanshipRatings/${id}`, rating),
    writes: ({ id }) => [`sportsmanshipRatings/${id}`],
    // A moderator may have taken the game back.
    refusals: ['permission-denied'],
  },
};

async function log({ send, league }, game) {
  await send(game.submittedBy, 'game', LANE, game);
  league.openGames.push(game);
}

function newGame({ cast, pick }) {
  const size = pick([1, 1, 1, 1, 2, 2, 2, 3, 4, 5]);
  const [scoreA, scoreB] = pick([
    [21, 15],
    [9, 11],
  ]);
  return {
    id: randomUUID(),
    mode: `${size}v${size}`,
    submittedBy: cast[0].playerId,
    teamA: idsOf(cast.slice(0, size)),
    teamB: idsOf(cast.slice(size, 2 * size)),
    scoreA,
    scoreB,
  };
}

/** A game that nobody has answered yet. It is logged now if there is none. */
async function takeOpenGame(step) {
  while (step.league.openGames.length === 0) await log(step, newGame(step));
  return step.league.openGames.shift();
}

function answer({ send }, game, wish, seat = 0) {
  // A host's result can be disputed, but not withdrawn.
  const decision = wish === 'withdraw' && game.tournamentMatchId ? 'dispute' : wish;
  const playerId = decision === 'withdraw' ? game.submittedBy : game.teamB.at(seat);
  return send(playerId, 'answer', LANE, { gameId: game.id, decision, game });
}

const answering = (decision) => async (step) => answer(step, await takeOpenGame(step), decision);

async function raceAnswers(step) {
  const game = await takeOpenGame(step);
  const decisions = step.pick([
    ['approve', 'approve'],
    ['approve', 'withdraw'],
    ['withdraw', 'approve'],
    ['approve', 'dispute', 'withdraw'],
    ['dispute', 'approve', 'withdraw'],
  ]);
  await Promise.all(decisions.map((decision, turn) => answer(step, game, decision, -turn)));
}

async function raceCorrection(step) {
  const original = newGame(step);
  const correction = { ...newGame(step), correctionOf: original.id };
  const versions = [original, correction];
  await Promise.all(versions.map((game) => step.send(game.submittedBy, 'game', LANE, game)));
  await Promise.all([
    answer(step, original, step.pick(['approve', 'dispute'])),
    answer(step, correction, 'approve', -1),
  ]);
}

async function moderate({ league, pick }) {
  const { gameId } = pick(league.acknowledged('answer')) ?? {};
  if (!gameId || league.rulings.has(gameId)) return;
  league.rulings.set(gameId, pick(['Cancelled', 'Verified']));
  await gameRef(gameId).update({ status: league.rulings.get(gameId) });
  await league.note(`games/${gameId}`);
}

async function giveStars({ send, league, pick }) {
  const approval = pick(league.acknowledged('answer').filter((one) => one.decision === 'approve'));
  if (!approval) return;
  const { gameId, playerId: raterId, game } = approval;
  const rateeId = game.submittedBy;
  const id = [gameId, raterId, rateeId].join('_');
  await send(raterId, 'stars', id, { id, gameId, raterId, rateeId, stars: pick([1, 3, 4, 5]) });
}

export const operations = {
  logGame: { weight: 24, run: (step) => log(step, newGame(step)) },
  approve: { weight: 11, run: answering('approve') },
  dispute: { weight: 2, run: answering('dispute') },
  withdraw: { weight: 2, run: answering('withdraw') },
  raceAnswers: { weight: 9, run: raceAnswers },
  raceCorrection: { weight: 2, run: raceCorrection },
  moderate: { weight: 2, run: moderate },
  giveStars: { weight: 4, run: giveStars },
};
