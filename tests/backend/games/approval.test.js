import { MAX_LENGTH } from '../../../functions/domain/limits.js';
import { eraseGames } from '../../../functions/games/erase.js';
import { reportGame, withdrawGame } from '../../../functions/games/index.js';
import { erasePlayer } from '../../../functions/players/erase.js';
import { modeRatingRef } from '../../../functions/players/refs.js';
import { eventually, refusal, stored } from '../../support/backend.js';
import {
  approve,
  audit,
  callAs,
  dispute,
  enrol,
  hoursAgo,
  newsOf,
  plantGame,
  refused,
  standings,
  storedGame,
  verifyGame,
} from '../../support/games.js';
import { logGame, newPlayers } from '../../support/players.js';

const withGivenStanding = [];

function giveStanding({ playerId }, mode, standing) {
  withGivenStanding.push(playerId);
  return modeRatingRef(playerId, mode).set({ rating: 1000, wins: 0, losses: 0, ...standing });
}

// No games explain those standings, so they would fail any later audit of the shared database.
afterEach(async () => {
  for (const playerId of withGivenStanding.splice(0)) {
    await erasePlayer(playerId);
    await eraseGames(playerId);
  }
});

test('a logged game moves nothing until the opponent approves it', async () => {
  const [ana, ben] = await newPlayers(2);
  const gameId = await logGame([ana], [ben]);
  const approval = { gameId, decision: 'approve' };
  await eventually(async () => expect(await newsOf(gameId, [ana, ben])).toEqual([[], ['logged']]));
  await expect(ana.call('respondToGame', approval)).rejects.toMatchObject(
    refusal('permission-denied', 'not-opponent'),
  );
  expect(await standings([ana, ben])).toEqual(['1000 0-0', '1000 0-0']);

  expect(await ben.call('respondToGame', approval)).toEqual({
    status: 'Verified',
    verifiedBy: ben.playerId,
  });
  expect(await standings([ana, ben])).toEqual(['1016 1-0', '984 0-1']);
  expect(await standings([ana, ben], '2v2')).toEqual(['1000 0-0', '1000 0-0']);
  await eventually(async () => expect(await newsOf(gameId, [ana])).toEqual([['verified']]));
  expect(await audit([ana, ben])).toEqual([]);
});

test.each([
  [1200, 1400, ['1224 1-0', '1376 0-1']],
  [1900, 1000, ['1900 1-0', '1000 0-1']],
])('%i beats %i', async (winnerRating, loserRating, expected) => {
  const [winner, loser] = await enrol(2);
  await giveStanding(winner, '1v1', { rating: winnerRating });
  await giveStanding(loser, '1v1', { rating: loserRating });
  await verifyGame([loser], [winner], { scoreA: 3, scoreB: 11 });
  expect(await standings([winner, loser])).toEqual(expected);
});

test('teammates in their 30th and 31st games move by different amounts', async () => {
  const [ana, ben, ...rivals] = await enrol(4);
  await giveStanding(ana, '2v2', { wins: 29 });
  await giveStanding(ben, '2v2', { losses: 30 });
  const gameId = await verifyGame([ana, ben], rivals);
  const changeOf = ({ playerId }) => stored(`ratingChanges/${gameId}_${playerId}`);
  expect(await changeOf(ana)).toMatchObject({ gamesBefore: 29, k: 32, after: 1016 });
  expect(await changeOf(ben)).toMatchObject({ gamesBefore: 30, k: 24, after: 1012 });
});

test('a twin counts only if its approver calls it a separate game', async () => {
  const [ana, ben] = await enrol(2);
  const twinId = await verifyGame([ana], [ben], { scoreA: 11, scoreB: 9 });
  const fromBensSide = (hours) =>
    plantGame([ben], [ana], { scoreA: 9, scoreB: 11, playedAt: hoursAgo(hours) });
  await approve(ana, await fromBensSide(24.1));

  const gameId = await fromBensSide(11.9);
  await expect(approve(ana, gameId)).rejects.toMatchObject(
    refused('failed-precondition', 'twin', { twinId }),
  );
  expect(await standings([ana])).toEqual(['1031 2-0']);
  await approve(ana, gameId, { separateGame: true });
  expect(await standings([ana])).toEqual(['1044 3-0']);
});

describe('in a 2v2', () => {
  let ana, mate, ben, cal, stranger, gameId;
  beforeAll(async () => ([ana, mate, ben, cal, stranger] = await enrol(5)));
  beforeEach(async () => (gameId = await plantGame([ana, mate], [ben, cal])));

  test('only opponents answer, only the submitter withdraws, and only players report', async () => {
    const attempts = [
      [() => approve(mate, gameId), 'not-opponent'],
      [() => dispute(ana, gameId), 'not-opponent'],
      [() => approve(stranger, gameId), 'not-in-game'],
      [() => callAs(mate, withdrawGame, { gameId }), 'not-submitter'],
      [() => callAs(stranger, reportGame, { gameId, reason: 'Fake' }), 'not-in-game'],
    ];
    for (const [attempt, reason] of attempts) {
      await expect(attempt()).rejects.toMatchObject(refused('permission-denied', reason));
    }
    await expect(approve(ben, 'no-such-game')).rejects.toMatchObject(
      refused('not-found', 'game-not-found'),
    );
  });

  test('a dispute needs a reason, and any score that it proposes must be possible', async () => {
    const mistakes = [
      [{ reason: null }, 'reason-needed'],
      [{ reason: ' \u200b\n' }, 'reason-needed'],
      [{ reason: 'x'.repeat(MAX_LENGTH.reason + 1) }, 'over-limit'],
      [{ proposedScoreA: 21 }, 'score-range'],
      [{ proposedScoreA: 9, proposedScoreB: 9 }, 'tie'],
      [{ proposedScoreA: 201, proposedScoreB: 9 }, 'over-limit'],
      [{ decision: 'maybe' }, 'invalid-field'],
    ];
    for (const [input, reason] of mistakes) {
      await expect(dispute(ben, gameId, input)).rejects.toMatchObject(
        refused('invalid-argument', reason),
      );
    }
  });

  test('a dispute closes the game, moves no rating, and can be repeated', async () => {
    const input = { reason: 'It was 21-19', proposedScoreA: 21, proposedScoreB: 19 };
    await dispute(ben, gameId, input);
    await dispute(ben, gameId, input);
    expect(await storedGame(gameId)).toMatchObject({
      status: 'Disputed',
      disputeReason: input.reason,
    });
    expect(await stored(`games/${gameId}/notes/dispute`)).toMatchObject(input);
    await expect(approve(cal, gameId)).rejects.toMatchObject(
      refused('failed-precondition', 'game-disputed'),
    );
    expect(await standings([ana, ben], '2v2')).toEqual(['1000 0-0', '1000 0-0']);
    await eventually(async () => {
      for (const news of await newsOf(gameId, [ana, mate, cal])) expect(news).toContain('disputed');
    });
  });

  test('a withdrawal closes the game, and can be repeated', async () => {
    await callAs(ana, withdrawGame, { gameId });
    await callAs(ana, withdrawGame, { gameId });
    await expect(approve(ben, gameId)).rejects.toMatchObject(
      refused('failed-precondition', 'game-cancelled', { cancelReason: 'withdrawn' }),
    );
    await eventually(async () => {
      for (const news of await newsOf(gameId, [mate, ben, cal]))
        expect(news).toContain('cancelled');
    });
  });

  test('after approval a game can be reported, in private, but not withdrawn', async () => {
    await approve(ben, gameId);
    await expect(callAs(ana, withdrawGame, { gameId })).rejects.toMatchObject(
      refused('failed-precondition', 'game-verified'),
    );
    const before = await storedGame(gameId);
    await callAs(mate, reportGame, { gameId, reason: "I didn't play" });
    expect(await stored(`games/${gameId}/notes/report_${mate.playerId}`)).toMatchObject({
      reason: "I didn't play",
      reviewed: false,
    });
    expect(await storedGame(gameId)).toEqual(before);
  });
});
