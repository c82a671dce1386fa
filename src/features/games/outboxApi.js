import { gameProblems, playersOf } from '@basketball/functions/domain/games.js';
import { randomUUID } from 'expo-crypto';
import { serverTimestamp } from 'firebase/firestore';
import { useState } from 'react';
import { call } from '../../lib/call.js';
import { isDenied, refusal } from '../../lib/errors.js';
import { createOnce } from '../../lib/firestore.js';
import { outboxFor } from '../../lib/outbox.js';
import { rememberPeople } from '../players/knownPeople.js';
import { showClosed } from './api.js';
import { distinctGames } from './sides.js';

// One lane, so that a withdrawal follows its game, and games are rated in the order approved.
const lane = 'games';

/** Rules give no reason. A game that passes every check here was refused by the server's clock. */
function whyDenied(game) {
  const [problem = { reason: 'clock-wrong' }] = Object.values(gameProblems(game, Date.now()));
  return refusal(problem.reason, problem);
}

const games = outboxFor('game', async ({ id, payload: game }) => {
  const times = { playedAt: new Date(game.playedAt), createdAt: serverTimestamp() };
  try {
    await createOnce(['games', id], { ...game, ...times, status: 'Pending' });
  } catch (error) {
    throw isDenied(error) ? whyDenied(game) : error;
  }
});

const answers = outboxFor('gameAnswer', async ({ id: gameId, payload: { answer } }) => {
  const outcome = await (answer.decision === 'withdraw'
    ? call('withdrawGame', { gameId })
    : call('respondToGame', { gameId, ...answer }));
  showClosed(gameId, outcome);
});

/**
 * Gives `queueGame(game)`, which resolves to the game's id once it is safe on this device. The id
 * belongs to the component, so a double tap makes one game.
 */
export function useQueueGame() {
  const [id] = useState(() => randomUUID());
  return async (game) => {
    await games.enqueue({ id, lane, payload: game });
    rememberPeople(playersOf(game), 'played', game.playedAt);
    return id;
  };
}

/** The same for a `decision` to approve, dispute or withdraw. The game is kept too, to be shown. */
export async function queueAnswer({ unsent: _earlier, ...game }, answer) {
  await answers.enqueue({ id: game.id, lane, payload: { game, answer } });
  return game.id;
}

export function discardUnsent(gameId) {
  games.discard(gameId);
  answers.discard(gameId);
}

/**
 * The games with something in the outbox. `unsent` says what: `{ decision, refusal?, … }`, where
 * the decision `log` is the game itself. `isQueued` marks a game that the server doesn't have yet.
 */
export function useUnsentGames() {
  const logged = games.useItems().map(({ id, payload, queuedAt, refusal }) => ({
    ...payload,
    id,
    status: 'Pending',
    createdAt: queuedAt,
    isQueued: true,
    unsent: { decision: 'log', refusal },
  }));
  const answered = answers
    .useItems()
    .map(({ id, payload: { game, answer }, refusal, isStuck }) => ({
      ...game,
      isQueued: logged.some((queued) => queued.id === id),
      unsent: { ...answer, refusal, isStuck },
    }));
  return distinctGames(answered.reverse(), logged.reverse());
}
