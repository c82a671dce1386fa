import { randomUUID } from 'node:crypto';
import { DAILY_LIMIT } from '../../../functions/domain/limits.js';
import { expireGames } from '../../../functions/games/index.js';
import { gameRef } from '../../../functions/games/refs.js';
import { SWEPT_AT_ONCE } from '../../../functions/lib/sweep.js';
import { blockRef } from '../../../functions/players/refs.js';
import { eventually } from '../../support/backend.js';
import {
  approve,
  becomes,
  enrol,
  hoursAgo,
  newsOf,
  plantGame,
  refused,
  standings,
  storedGame,
} from '../../support/games.js';

const invalid = (cancelDetail) => ({ status: 'Cancelled', cancelReason: 'invalid', cancelDetail });

let ana, ben;
beforeEach(async () => ([ana, ben] = await enrol(2)));

const loggedAgo = (hours) => plantGame([ana], [ben], { createdAt: hoursAgo(hours) });

async function manyLoggedAgo(count, hours) {
  const gameIds = [];
  while (gameIds.length < count) gameIds.push(await loggedAgo(hours));
  return gameIds;
}

test('a game with an unknown player is cancelled', async () => {
  await becomes(await plantGame([ana], [{ playerId: randomUUID() }]), invalid('unknown-player'));
});

test.each([{ scoreB: 21 }, { scoreA: '9' }, { scoreA: 210 }])(
  'a Pending game that a moderator edits to %j is not rated',
  async (edit) => {
    const gameId = await plantGame([ana], [ben]);
    await gameRef(gameId).update(edit);
    await expect(approve(ben, gameId)).rejects.toMatchObject(
      refused('failed-precondition', 'game-cancelled', invalid('bad-result')),
    );
    expect(await standings([ana, ben])).toEqual(['1000 0-0', '1000 0-0']);
  },
);

test('a block cancels a game on approval and on creation, and the blocker hears no more', async () => {
  const earlier = await plantGame([ana], [ben]);
  await eventually(async () => expect(await newsOf(earlier, [ben])).toEqual([['logged']]));
  const [blockerId, blockedId] = [ben.playerId, ana.playerId];
  await blockRef(blockerId, blockedId).set({ blockerId, blockedId });
  await expect(approve(ben, earlier)).rejects.toMatchObject(
    refused('failed-precondition', 'game-cancelled', invalid('blocked')),
  );

  const later = await plantGame([ana], [ben]);
  await becomes(later, invalid('blocked'));
  await eventually(async () =>
    expect(await newsOf(later, [ana, ben])).toEqual([['cancelled'], []]),
  );
  expect(await storedGame(later)).not.toHaveProperty('closedAt');
});

test('acceptance 4: a game unanswered for 73 hours is Expired, and no rating moves', async () => {
  const [late, inTime] = [await loggedAgo(73), await loggedAgo(71.9)];
  await expireGames.run();
  expect((await storedGame(late)).status).toBe('Expired');
  expect((await storedGame(inTime)).status).toBe('Pending');
  expect(await standings([ana, ben])).toEqual(['1000 0-0', '1000 0-0']);
  await eventually(async () => {
    for (const news of await newsOf(late, [ana, ben])) expect(news).toContain('expired');
  });
});

test('an approval that comes late expires the game without the sweep', async () => {
  const gameId = await loggedAgo(72);
  await expect(approve(ben, gameId)).rejects.toMatchObject(
    refused('failed-precondition', 'game-expired'),
  );
  expect((await storedGame(gameId)).status).toBe('Expired');
});

test('opponents are reminded once, with 24 hours left', async () => {
  const [due, early] = [await loggedAgo(48.1), await loggedAgo(47.9)];
  await expireGames.run();
  await expireGames.run();
  await eventually(async () => {
    expect(await newsOf(due, [ana, ben])).toEqual([[], ['logged', 'reminder']]);
    expect(await newsOf(early, [ana, ben])).toEqual([[], ['logged']]);
  });
});

test('one sweep expires a backlog of more than a page', async () => {
  const gameIds = await manyLoggedAgo(SWEPT_AT_ONCE + 1, 80);
  await expireGames.run();
  const games = await Promise.all(gameIds.map(storedGame));
  expect(games.filter(({ status }) => status !== 'Expired')).toEqual([]);
});

test('the daily limit counts what a player logged in the 24 hours before each game', async () => {
  await loggedAgo(26.1);
  await plantGame([ana], [ben], { createdAt: hoursAgo(3), tournamentMatchId: randomUUID() });
  await manyLoggedAgo(DAILY_LIMIT.games - 1, 24.5);
  const [last, extra, nextDay] = [await loggedAgo(2), await loggedAgo(1), await loggedAgo(0)];

  await becomes(extra, invalid('daily-limit'));
  await eventually(async () =>
    expect(await newsOf(extra, [ana, ben])).toEqual([['cancelled'], []]),
  );
  for (const gameId of [last, nextDay]) await approve(ben, gameId, { separateGame: true });
  expect(await standings([ana])).toEqual(['1031 2-0']);
});
