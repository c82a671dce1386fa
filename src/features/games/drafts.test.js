import { areTwins, gameProblems, playersOf } from '@basketball/functions/domain/games.js';
import { MODES, teamSize } from '@basketball/functions/domain/modes.js';
import fc from 'fast-check';
import { correctionDraft, gameOf, nextGameDraft, parseScore, rematchDraft } from './drafts.js';
import { seenBy } from './sides.js';

const NOW = Date.UTC(2027, 2, 8);

const score = fc.integer({ min: 0, max: 200 });
const gameAndPlayer = fc
  .tuple(fc.constantFrom(...MODES), score, score, fc.nat())
  .filter(([, scoreA, scoreB]) => scoreA !== scoreB)
  .map(([mode, scoreA, scoreB, pick]) => {
    const team = (side) => Array.from({ length: teamSize(mode) }, (_, place) => side + place);
    const sides = { submittedBy: 'a0', teamA: team('a'), teamB: team('b') };
    const game = { id: 'game', mode, ...sides, scoreA, scoreB, playedAt: NOW - 1 };
    return { game, me: playersOf(game)[pick % playersOf(game).length] };
  });
const forEveryGame = (check) => fc.assert(fc.property(gameAndPlayer, check));

test.each(['21', ' 21 ', '021', '２１', '٢١', '۲۱', '\u200e21'])('%j is 21 points', (typed) => {
  expect(parseScore(typed)).toBe(21);
});

test.each(['', ' ', '-1', '2.5', '2,1', '2 1', '1e2', '0x10'])('%j is no score', (typed) => {
  expect(parseScore(typed)).toBeNaN();
});

test('for any player of a game, a rematch needs only the two scores', () =>
  forEveryGame(({ game, me }) => {
    const draft = rematchDraft(game, me);
    expect(Object.keys(gameProblems(gameOf(draft, NOW), NOW))).toEqual(['scoreA', 'scoreB']);

    const { own, other } = seenBy(game, me);
    const again = gameOf({ ...draft, scoreA: `${own.score}`, scoreB: `${other.score}` }, NOW);
    expect(again).toMatchObject({ submittedBy: me, playedAt: NOW, correctionOf: undefined });
    expect(areTwins(again, game)).toBe(true);
  }));

test('the next game keeps the winners together, and its submitter', () =>
  forEveryGame(({ game, me }) => {
    const winners = game.scoreA > game.scoreB ? game.teamA : game.teamB;
    const { teamA, teamB } = nextGameDraft(game, me);
    expect(teamA[0]).toBe(me);
    expect([[...teamA].sort(), teamB]).toEqual(
      winners.includes(me) ? [winners, []] : [[me], winners],
    );
  }));

test('an untouched correction is the same game, linked to it', () =>
  forEveryGame(({ game: { id, ...fields } }) => {
    expect(gameOf(correctionDraft({ id, ...fields }), NOW)).toEqual({
      ...fields,
      correctionOf: id,
    });
  }));
