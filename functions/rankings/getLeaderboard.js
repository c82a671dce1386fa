import { z } from 'zod';
import { BOARD_PAGE_SIZE, NEIGHBOURS, SCOPES, withRanks } from '../domain/board.js';
import { playerCall } from '../lib/callable.js';
import { atOneMoment } from '../lib/moment.js';
import { invalid } from '../lib/refusals.js';
import { mode } from '../lib/schemas.js';
import { centreFields, readCentre, readViewer } from '../nearby/viewer.js';
import { modeRatingRef } from '../players/refs.js';
import { openBoard } from './board.js';
import { readCursor, writeCursor } from './cursor.js';
import { regionName } from './scopes.js';

const NO_GAMES = { rating: 1000, wins: 0, losses: 0 };

const publicRow = ({ rank, playerId, displayName, rating, wins, losses }) => ({
  rank,
  playerId,
  displayName,
  rating,
  wins,
  losses,
});

const selectionOf = (input, { country, state, cityKey }) => ({
  mode: input.mode,
  scope: input.scope,
  home: input.scope === 'global' ? null : { country, state, cityKey },
  centre: input.scope === 'local' ? readCentre(input) : null,
});

async function readPage(board, selection, cursor) {
  const mark = cursor ? readCursor(selection, cursor) : null;
  const found = await board.below(mark, BOARD_PAGE_SIZE + 1);
  const rows = found.slice(0, BOARD_PAGE_SIZE);
  return {
    rows: mark ? await board.rank(rows) : withRanks(rows),
    nextCursor: found.length > rows.length ? writeCursor(selection, rows.at(-1)) : null,
  };
}

async function readAround(board, me) {
  if (!me.ranked) return { rows: [], nextCursor: null };
  const above = await board.above(me, NEIGHBOURS);
  const rest = await board.below(above.at(-1), 1 + NEIGHBOURS);
  return { rows: await board.rank([...above, ...rest]), nextCursor: null };
}

/** A page of a board, or with `aroundMe` the caller's neighbours on it, and the caller's own row. */
export const getLeaderboard = playerCall(
  {
    mode,
    scope: z.enum(SCOPES),
    ...centreFields,
    cursor: z.string().nullish(),
    aroundMe: z.boolean().nullish(),
  },
  ({ cursor, aroundMe, ...input }, { playerId }) =>
    atOneMoment(async (moment) => {
      if (cursor && aroundMe) throw invalid('wrong-board-cursor', { field: 'cursor' });
      const [viewer, rating] = await Promise.all([
        readViewer(moment, playerId),
        moment.get(modeRatingRef(playerId, input.mode)),
      ]);
      const me = { ...NO_GAMES, ...rating.data(), playerId, displayName: viewer.displayName };
      const selection = selectionOf(input, viewer);
      const board = openBoard(moment, selection);

      const { rows, nextCursor } = await (aroundMe
        ? readAround(board, me)
        : readPage(board, selection, cursor));
      const listed = rows.find((row) => row.playerId === playerId);
      const rank = me.ranked ? (listed?.rank ?? (await board.rankOf(me))) : null;
      return {
        rows: rows.map(publicRow),
        me: publicRow({ ...me, rank }),
        nextCursor,
        region: regionName(selection, viewer),
      };
    }),
);
