import { DAY, HOUR } from '@basketball/functions/domain/time.js';
import { recentCourts, suggestPlayers } from './suggestions.js';

const now = Date.UTC(2027, 2, 8);

// Each letter is a player, and the signed-in one is *.
const played = (teamA, teamB, ago, courtName) => ({
  teamA: [...teamA],
  teamB: [...teamB],
  playedAt: now - ago,
  courtName,
});
const listOf = (letters) => Object.fromEntries([...letters].map((letter) => [letter, {}]));
const NO_BLOCKS = { played: listOf('abcdefghijklmnopqrstuvwxyz') };
const offered = (games, side, taken = '*', lists = NO_BLOCKS) =>
  suggestPlayers(games, { me: '*', side, taken: [...taken], lists, now })
    .map(({ playerId }) => playerId)
    .join('');

test('each side is first offered those who were last on it', () => {
  const games = [played('cd', '*b', 3 * DAY), played('*a', 'be', 2 * DAY)];
  expect(offered(games, 'own')).toBe('abecd');
  expect(offered(games, 'other')).toBe('becda');
});

test('neither someone you blocked nor someone who blocked you is offered', () => {
  const lists = { played: listOf('ab'), blocked: listOf('b') };
  expect(offered([played('*a', 'bc', HOUR)], 'other', '*', lists)).toBe('a');
});

test("the players of someone else's game are offered while it waits for an answer", () => {
  const pending = { ...played('a*', 'bc', HOUR), status: 'Pending', submittedBy: 'a' };
  expect(offered([pending], 'own', '*', {})).toBe('abc');
});

test('all of a run of 14 are offered, ahead of anyone from another day', () => {
  const games = [
    played('*vwxy', 'qrstu', DAY),
    played('*abcd', 'efghi', 2 * HOUR),
    played('jklme', '*abcd', HOUR),
  ];
  expect(offered(games, 'other', '*abcd')).toBe('jklmefghi');
});

test('a court is offered once, as it was last written', () => {
  const games = [
    played('*', 'a', 3 * DAY, 'elm park'),
    played('*', 'a', 2 * DAY, 'The Cage'),
    played('*', 'a', DAY, 'Elm Park'),
    played('*', 'a', HOUR, ''),
  ];
  expect(recentCourts(games)).toEqual(['Elm Park', 'The Cage']);
});
