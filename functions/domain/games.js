import { MAX_LENGTH } from './limits.js';
import { teamSize } from './modes.js';
import { DAY, HOUR, MINUTE } from './time.js';

export const STATUSES = ['Pending', 'Verified', 'Disputed', 'Expired', 'Cancelled'];
export const SCORE = { min: 0, max: 200 };
export const PLAYED_AT = { daysAgo: 30, minutesAhead: 10 };
export const ANSWER_WITHIN = 72 * HOUR;
export const REMIND_WITH_LEFT = 24 * HOUR;
export const TWIN_WINDOW = 12 * HOUR;
export const MAX_CORRECTIONS = 20;
export const STARS = { min: 1, max: 5 };

export const playersOf = ({ teamA, teamB }) => [...teamA, ...teamB];

export const expiresAt = (createdAt) => createdAt + ANSWER_WITHIN;

/** A game cancelled for a block or a flood must not put its words before the players it names. */
export const isUnwanted = ({ cancelDetail }) => ['blocked', 'daily-limit'].includes(cancelDetail);

/** The score from one player's side. */
export const pointsOf = ({ teamA, scoreA, scoreB }, playerId) =>
  teamA.includes(playerId)
    ? { pointsFor: scoreA, pointsAgainst: scoreB }
    : { pointsFor: scoreB, pointsAgainst: scoreA };

/** The same for games with the same sides and score, whichever side logged them. */
export function resultKey({ teamA, teamB, scoreA, scoreB }) {
  const side = (team, score) => `${[...team].sort()}:${score}`;
  return [side(teamA, scoreA), side(teamB, scoreB)].sort().join(' ');
}

export const areTwins = (one, other) =>
  resultKey(one) === resultKey(other) && Math.abs(one.playedAt - other.playedAt) <= TWIN_WINDOW;

function teamProblem(mode, team, otherTeam = []) {
  const playerId = team.find((id, index) => team.indexOf(id) < index || otherTeam.includes(id));
  if (playerId) return { reason: 'duplicate-player', playerId };
  const size = teamSize(mode);
  return team.length === size ? null : { reason: 'team-size', mode, count: size };
}

const scoreProblem = (score) =>
  Number.isInteger(score) && score >= SCORE.min && score <= SCORE.max
    ? null
    : { reason: 'score-range', ...SCORE };

function timeProblem(playedAt, now) {
  const { daysAgo, minutesAhead } = PLAYED_AT;
  if (playedAt > now + minutesAhead * MINUTE) return { reason: 'played-in-future' };
  return playedAt >= now - daysAgo * DAY ? null : { reason: 'played-too-long-ago', days: daysAgo };
}

const courtProblem = (courtName) =>
  courtName?.length > MAX_LENGTH.label
    ? { reason: 'court-too-long', limit: MAX_LENGTH.label }
    : null;

const found = (problems) =>
  Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));

/** What keeps the sides and score from being rated, by field. */
export const resultProblems = ({ mode, teamA, teamB, scoreA, scoreB }) =>
  found({
    teamA: teamProblem(mode, teamA),
    teamB: teamProblem(mode, teamB, teamA),
    scoreA: scoreProblem(scoreA),
    scoreB: scoreProblem(scoreB) ?? (scoreA === scoreB && { reason: 'tie' }),
  });

export const isRatable = (game) => Object.keys(resultProblems(game)).length === 0;

/** What keeps a game from being logged, as `{ [field]: { reason, …details } }`. */
export const gameProblems = (game, now) => ({
  ...resultProblems(game),
  ...found({ playedAt: timeProblem(game.playedAt, now), courtName: courtProblem(game.courtName) }),
});
