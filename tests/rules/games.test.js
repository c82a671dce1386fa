import { randomUUID } from 'node:crypto';
import { doc, getDoc, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { PLAYED_AT, SCORE, STARS, STATUSES, gameProblems } from '../../functions/domain/games.js';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import { MODES, teamSize } from '../../functions/domain/modes.js';
import { DAY, MINUTE } from '../../functions/domain/time.js';
import {
  OTHER,
  OWNER,
  PLAYERS,
  SOME_ID,
  THIRD,
  as,
  describeAccess,
  isAllowed,
  plant,
} from './harness.js';

const GAME = `games/${SOME_ID}`;
const pending = {
  mode: '1v1',
  submittedBy: OWNER,
  teamA: [OWNER],
  teamB: [THIRD],
  scoreA: 21,
  scoreB: 15,
  playedAt: new Date(),
  status: 'Pending',
  createdAt: serverTimestamp(),
};
const verified = { ...pending, status: 'Verified' };

describeAccess('games, while Pending', {
  path: GAME,
  data: { ...pending, courtName: 'Zilker Park', correctionOf: OTHER },
  change: { scoreB: 3 },
  filters: [where('teamA', 'array-contains', OWNER)],
  allow: { get: ['owner'], list: ['owner'], create: ['owner'] },
  serverOnly: {
    status: 'Verified',
    verifiedBy: THIRD,
    disputedBy: THIRD,
    disputeReason: 'No',
    cancelReason: 'withdrawn',
    cancelDetail: 'blocked',
    closedAt: new Date(),
    remindedAt: new Date(),
    correctedBy: OTHER,
    correctionIds: [OTHER],
    tournamentMatchId: OTHER,
    overruled: false,
    settledAs: 'Verified',
    ratedAs: 'abc',
    revision: 1,
  },
});

describeAccess('games, once Verified', {
  path: GAME,
  data: verified,
  change: { status: 'Cancelled' },
  filters: [where('status', '==', 'Verified')],
  allow: { get: PLAYERS, list: PLAYERS },
});

describeAccess('notes', {
  path: `${GAME}/notes/report_${OWNER}`,
  data: { kind: 'report', authorId: OWNER, reason: 'Not me' },
  given: { [GAME]: verified },
  allow: { get: ['owner'], list: ['owner'] },
});

describeAccess('gamesByResult', { path: 'gamesByResult/abc_1', data: { gameIds: [SOME_ID] } });

describeAccess('sportsmanshipRatings', {
  path: `sportsmanshipRatings/${SOME_ID}_${OWNER}_${OTHER}`,
  data: { gameId: SOME_ID, raterId: OWNER, rateeId: OTHER, stars: 4 },
  given: { [GAME]: { ...verified, teamB: [OTHER] } },
  filters: [where('raterId', '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'], create: ['owner'] },
  serverOnly: { counted: true },
});

describeAccess('modeRatings', {
  path: `modeRatings/${OWNER}_1v1`,
  data: { playerId: OWNER, rating: 2000 },
  allow: { get: PLAYERS },
});

describeAccess('ratingChanges', {
  path: `ratingChanges/${SOME_ID}_${OWNER}`,
  data: { playerId: OWNER, after: 2000 },
  allow: { get: PLAYERS, list: PLAYERS },
});

describeAccess('ratingHistory', {
  path: `ratingHistory/${OWNER}_1v1_0`,
  data: { playerId: OWNER, lines: {} },
  allow: { get: PLAYERS, list: PLAYERS },
});

describeAccess('pairRecords', {
  path: `pairRecords/${OWNER}_${THIRD}`,
  data: { playerIds: [OWNER, THIRD] },
  allow: { get: PLAYERS },
});

test.each(STATUSES)('an opponent reads a %s game, and cannot write it', async (status) => {
  await plant({ [GAME]: { ...pending, status } });
  expect(await isAllowed(getDoc(doc(as('third'), GAME)))).toBe(true);
  expect(await isAllowed(getDoc(doc(as('other'), GAME)))).toBe(status === 'Verified');
  expect(await isAllowed(setDoc(doc(as('third'), GAME), verified))).toBe(false);
});

describe('a new game', () => {
  const log = (fields, id = randomUUID()) =>
    isAllowed(setDoc(doc(as('owner'), 'games', id), { ...pending, ...fields }));
  const ids = (length) => Array.from({ length }, () => randomUUID());
  const sides = (mode, extraA = 0, extraB = 0) => ({
    mode,
    teamA: [OWNER, ...ids(teamSize(mode) - 1 + extraA)],
    teamB: ids(teamSize(mode) + extraB),
  });
  const playedIn = (ms) => ({ playedAt: new Date(Date.now() + ms) });
  const court = (length) => ({ courtName: 'x'.repeat(length) });

  // Each limit gives the last game within it, and then those just past it.
  const limits = {
    'the highest score': () => [
      { scoreA: SCORE.max },
      { scoreA: SCORE.max + 1 },
      { scoreB: SCORE.max + 1 },
    ],
    'the lowest score': () => [
      { scoreB: SCORE.min },
      { scoreA: SCORE.min - 1 },
      { scoreB: SCORE.min - 1 },
    ],
    'whole, unequal scores': () => [
      { scoreA: 16 },
      { scoreA: 15 },
      { scoreA: 15.5 },
      { scoreA: '16' },
    ],
    'the oldest game': () =>
      [1, -1].map((minutes) => playedIn(minutes * MINUTE - PLAYED_AT.daysAgo * DAY)),
    'a fast clock': () =>
      [-0.5, 0.5].map((minutes) => playedIn((PLAYED_AT.minutesAhead + minutes) * MINUTE)),
    "the court's name": () => [court(MAX_LENGTH.label), court(MAX_LENGTH.label + 1)],
    'naming a player once': () => [
      sides('2v2'),
      { teamB: [OWNER] },
      { ...sides('2v2'), teamB: [THIRD, THIRD] },
    ],
    ...Object.fromEntries(
      MODES.map((mode) => [
        `${mode} teams`,
        () => [sides(mode), sides(mode, 1), sides(mode, 0, 1), sides(mode, 0, -1)],
      ]),
    ),
  };

  test.each(Object.entries(limits))('the rules and the form agree on %s', async (_, cases) => {
    for (const [index, fields] of cases().entries()) {
      const problems = gameProblems({ ...pending, ...fields }, Date.now());
      expect(Object.keys(problems).length === 0).toBe(index === 0);
      expect(await log(fields)).toBe(index === 0);
    }
  });

  test.each([
    ["in another player's name", { submittedBy: OTHER, teamA: [OTHER] }],
    ['from the other side', { teamA: [THIRD], teamB: [OWNER] }],
    ['in an unknown mode', { mode: '6v6' }],
    ['with a player id that is no uuid', { teamB: ['a/b'] }],
    ['with a time of creation from the device', { createdAt: new Date() }],
    ['correcting something that is no game id', { correctionOf: 'a/b' }],
  ])('is refused %s', async (_, fields) => expect(await log(fields)).toBe(false));

  test('has a uuid, and may correct another', async () => {
    expect(await log({}, 'game,1')).toBe(false);
    expect(await log({ correctionOf: SOME_ID })).toBe(true);
  });
});

describe('stars', () => {
  const doubles = { ...verified, teamA: [OWNER, OTHER], teamB: [THIRD, SOME_ID] };
  async function give({ game = doubles, rateeId = THIRD, stars = 3, suffix = '' }) {
    const path = `sportsmanshipRatings/${SOME_ID}_${OWNER}_${rateeId}${suffix}`;
    await plant({ [GAME]: game, [path]: null });
    return isAllowed(
      setDoc(doc(as('owner'), path), { gameId: SOME_ID, raterId: OWNER, rateeId, stars }),
    );
  }

  test('are whole, from 1 to 5', async () => {
    for (const stars of [STARS.min, STARS.max]) expect(await give({ stars })).toBe(true);
    for (const stars of [STARS.min - 1, STARS.max + 1, 2.5])
      expect(await give({ stars })).toBe(false);
  });

  test.each([
    ['to a teammate', { rateeId: OTHER }],
    ['to yourself', { rateeId: OWNER }],
    ['before the game is Verified', { game: { ...doubles, status: 'Pending' } }],
    ["for someone else's game", { game: { ...doubles, teamA: [OTHER] } }],
    ['under a second id', { suffix: '_again' }],
  ])('cannot be given %s', async (_, rating) => expect(await give(rating)).toBe(false));
});
