import { differ } from '../differences.js';

export const requests = {
  board: { send: (client, { mode }) => client.call('getLeaderboard', { mode, scope: 'global' }) },
  search: { send: (client, { query }) => client.call('searchPlayers', { query }) },
};

const asking =
  (kind, field, choices) =>
  ({ send, cast: [{ playerId }], pick }) =>
    send(playerId, kind, kind, { [field]: pick(choices) });

export const operations = {
  readBoard: { weight: 16, run: asking('board', 'mode', ['1v1', '2v2', '5v5']) },
  search: { weight: 12, run: asking('search', 'query', ['player', 'renamed']) },
};

const eachOnce = (what, rows) =>
  differ(`players in ${what}`, new Set(rows.map(({ playerId }) => playerId)).size, rows.length);

function checkBoard({ rows, me }) {
  const isAheadOf = (row) => (other) => (other.rating - row.rating || other.wins - row.wins) > 0;
  return [
    ...eachOnce('a board', rows),
    ...rows.flatMap((row) => differ('a rank', row.rank, 1 + rows.filter(isAheadOf(row)).length)),
    ...differ('a pinned row', me, rows.find(({ playerId }) => playerId === me.playerId) ?? me),
  ];
}

/** Pages were read while ratings and names changed, and each must still agree with itself. */
export const checkPages = (league) => [
  ...league.acknowledged('board').flatMap(({ reply }) => checkBoard(reply)),
  ...league.acknowledged('search').flatMap(({ reply }) => eachOnce('a search', reply.players)),
];
