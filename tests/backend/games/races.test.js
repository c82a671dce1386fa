import { expireGames, onGameWritten, withdrawGame } from '../../../functions/games/index.js';
import { gameRef } from '../../../functions/games/refs.js';
import { ownedBy } from '../../../functions/stats/refs.js';
import { eventually } from '../../support/backend.js';
import {
  approve,
  audit,
  callAs,
  dispute,
  enrol,
  hoursAgo,
  newsOf,
  plantGame,
  standings,
  storedGame,
} from '../../support/games.js';

const succeeded = async (calls) =>
  (await Promise.allSettled(calls)).flatMap(({ value }) => value?.status ?? []);

test('five opponents who approve at once rate it once, and all learn who was first', async () => {
  const [winners, losers] = [await enrol(5), await enrol(5)];
  const gameId = await plantGame(winners, losers);
  const replies = await Promise.all([...losers, losers[0]].map((loser) => approve(loser, gameId)));

  const { verifiedBy } = await storedGame(gameId);
  expect(replies).toEqual(Array(6).fill({ status: 'Verified', verifiedBy }));
  expect(await standings(winners, '5v5')).toEqual(Array(5).fill('1016 1-0'));
  expect(await audit([...winners, ...losers])).toEqual([]);
});

test("one player's twenty games, approved at once, each start where the last ended", async () => {
  const [ana, ...rivals] = await enrol(5);
  const games = [];
  for (let scoreB = 0; scoreB < 20; scoreB++) {
    const rival = rivals[scoreB % rivals.length];
    games.push([rival, await plantGame([ana], [rival], { scoreB })]);
  }
  await Promise.all(games.map(([rival, gameId]) => approve(rival, gameId)));

  const { docs } = await ownedBy(ana.playerId, 'ratingChanges').get();
  const changes = docs.map((change) => change.data()).sort((a, b) => a.sequence - b.sequence);
  const ends = changes.map(({ after }) => after);
  expect(changes.map(({ before }) => before)).toEqual([1000, ...ends.slice(0, 19)]);
  expect(await standings([ana])).toEqual([`${ends[19]} 20-0`]);
  expect(await audit([ana, ...rivals])).toEqual([]);
});

// Each of these spends its time waiting for a lock, on players of its own.
describe('one outcome comes of', () => {
  test.concurrent('an approval, a dispute and a withdrawal at once', async () => {
    const [ana, ben] = await enrol(2);
    const gameId = await plantGame([ana], [ben]);
    const calls = [
      approve(ben, gameId),
      dispute(ben, gameId),
      callAs(ana, withdrawGame, { gameId }),
    ];
    expect(await succeeded(calls)).toEqual([(await storedGame(gameId)).status]);
    expect(await audit([ana, ben])).toEqual([]);
  });

  test.concurrent('an approval and the sweep in the last moment', async () => {
    const [ana, ben] = await enrol(2);
    const gameId = await plantGame([ana], [ben], { createdAt: new Date(+hoursAgo(72) + 30) });
    const approvals = await succeeded([approve(ben, gameId), expireGames.run()]);
    expect((await storedGame(gameId)).status).toBe(approvals[0] ?? 'Expired');
    expect(await audit([ana, ben])).toEqual([]);
  });

  test.concurrent("both sides approving each other's copy of one game", async () => {
    const [ana, ben] = await enrol(2);
    const anas = await plantGame([ana], [ben]);
    const bens = await plantGame([ben], [ana], { scoreA: 15, scoreB: 21 });
    expect(await succeeded([approve(ben, anas), approve(ana, bens)])).toEqual(['Verified']);
    expect(await standings([ana, ben])).toEqual(['1016 1-0', '984 0-1']);
  });

  test.concurrent('approving a game and its corrections at once', async () => {
    const [ana, ben, cal, dee] = await enrol(4);
    const first = await plantGame([ana], [ben]);
    const second = await plantGame([ana], [cal], { correctionOf: first });
    const third = await plantGame([ana, ben], [cal, dee], { correctionOf: first });
    const calls = [approve(ben, first), approve(cal, second), approve(dee, third)];
    expect(await succeeded(calls)).toEqual(['Verified']);
    const games = await Promise.all([first, second, third].map(storedGame));
    expect(games.map(({ status }) => status).sort()).toEqual([
      'Cancelled',
      'Cancelled',
      'Verified',
    ]);
    expect(await audit([ana, ben, cal, dee])).toEqual([]);
  });
});

test('events delivered again, and in reverse, change nothing', async () => {
  const [ana, ben] = await enrol(2);
  const states = [await gameRef('not-written-yet').get()];
  const gameId = await plantGame([ana], [ben]);
  const keepState = async () => states.push(await gameRef(gameId).get());
  const expectNews = async (news) => expect(await newsOf(gameId, [ana, ben])).toEqual(news);

  await keepState();
  await eventually(() => expectNews([[], ['logged']]));
  await approve(ben, gameId);
  await keepState();
  const settled = await storedGame(gameId);

  for (const index of [2, 1, 2, 1]) {
    const data = { before: states[index - 1], after: states[index] };
    await onGameWritten.run({ data, params: { gameId } });
  }
  expect(await storedGame(gameId)).toEqual(settled);
  expect(await standings([ana, ben])).toEqual(['1016 1-0', '984 0-1']);
  await expectNews([['verified'], ['logged']]);
});
