import fc from 'fast-check';
import { TWIN_WINDOW, areTwins, gameProblems } from './games.js';

const NOW = Date.UTC(2027, 2, 14);
const game = {
  mode: '2v2',
  teamA: ['a', 'b'],
  teamB: ['c', 'd'],
  scoreA: 11,
  scoreB: 9,
  playedAt: NOW,
};

test.each([
  [{}, {}],
  [{ teamB: ['c', 'a'] }, { teamB: { reason: 'duplicate-player', playerId: 'a' } }],
  [{ teamA: ['b', 'b'] }, { teamA: { reason: 'duplicate-player', playerId: 'b' } }],
  [{ teamB: ['c'] }, { teamB: { reason: 'team-size', mode: '2v2', count: 2 } }],
  [{ scoreB: 11 }, { scoreB: { reason: 'tie' } }],
  [{ scoreA: NaN }, { scoreA: { reason: 'score-range', min: 0, max: 200 } }],
  [{ playedAt: 0 }, { playedAt: { reason: 'played-too-long-ago', days: 30 } }],
  [{ playedAt: NOW * 2 }, { playedAt: { reason: 'played-in-future' } }],
])('the problems of %j are named by field', (fields, problems) => {
  expect(gameProblems({ ...game, ...fields }, NOW)).toEqual(problems);
});

test('a game is the twin of itself from either side, in any order, within 12 hours', () => {
  const shuffled = (team) => fc.shuffledSubarray(team, { minLength: team.length });
  const gap = fc.integer({ min: -TWIN_WINDOW, max: TWIN_WINDOW });
  fc.assert(
    fc.property(shuffled(game.teamA), shuffled(game.teamB), gap, (winners, losers, ms) => {
      const playedAt = NOW + ms;
      expect(areTwins(game, { ...game, teamA: winners, teamB: losers, playedAt })).toBe(true);
      expect(
        areTwins(game, { teamA: losers, teamB: winners, scoreA: 9, scoreB: 11, playedAt }),
      ).toBe(true);
    }),
  );
});

test.each([
  ['the other winner', { scoreA: 9, scoreB: 11 }],
  ['another score', { scoreB: 8 }],
  ['other partners', { teamA: ['a', 'c'], teamB: ['b', 'd'] }],
  ['more than 12 hours between', { playedAt: NOW + TWIN_WINDOW + 1 }],
])('a game with %s is no twin', (_, fields) => {
  expect(areTwins(game, { ...game, ...fields })).toBe(false);
});
