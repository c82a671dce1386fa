import { z } from 'zod';
import { BOARD_PAGE_SIZE, NEIGHBOURS, SCOPES } from '../domain/board.js';
import { NEW_STANDING } from '../domain/elo.js';
import { playerCall } from '../lib/callable.js';
import { atOneMoment } from '../lib/moment.js';
import { invalid } from '../lib/refusals.js';
import { mode } from '../lib/schemas.js';
import { centreFields, readCentre, readViewer } from '../nearby/viewer.js';
import { modeRatingRef } from '../players/refs.js';
import { openBoard } from './board.js';
import { readCursor, writeCursor } from './cursor.js';
import { regionName } from './scopes.js';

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

async function readPage(board, selection, mark) {
  // One row more than a page tells whether another page follows.
  const limit = BOARD_PAGE_SIZE + 1;
  const found = await (mark ? board.below(mark, limit) : board.top(limit));
  const rows = found.slice(0, BOARD_PAGE_SIZE);
  return { rows, nextCursor: found.length === limit ? writeCursor(selection, rows.at(-1)) : null };
}

const readAround = async (board, me) => ({
  rows: me.ranked ? await board.around(me, NEIGHBOURS) : [],
  nextCursor: null,
});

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
      const me = { ...NEW_STANDING, ...rating.data(), playerId, displayName: viewer.displayName };
      const selection = selectionOf(input, viewer);
      const mark = cursor ? readCursor(selection, cursor) : null;
      const board = openBoard(moment, selection);

      const [{ rows, nextCursor }, rank] = await Promise.all([
        aroundMe ? readAround(board, me) : readPage(board, selection, mark),
        me.ranked ? board.rankOf(me) : null,
      ]);
      return {
        rows: rows.map(publicRow),
        me: publicRow({ ...me, rank }),
        nextCursor,
        region: regionName(selection, viewer),
      };
    }),
);
