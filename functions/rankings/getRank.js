import { playerCall } from '../lib/callable.js';
import { atOneMoment } from '../lib/moment.js';
import { id, mode } from '../lib/schemas.js';
import { modeRatingRef } from '../players/refs.js';
import { openBoard } from './board.js';

/** Any player's place on a mode's Global board, and that board's size, without reading its rows. */
export const getRank = playerCall({ playerId: id, mode }, (input) =>
  atOneMoment(async (moment) => {
    const standing = (await moment.get(modeRatingRef(input.playerId, input.mode))).data();
    const board = openBoard(moment, { mode: input.mode, scope: 'global' });
    const [rank, total] = await Promise.all([
      standing?.ranked ? board.rankOf(standing) : null,
      board.size(),
    ]);
    return { rank, total };
  }),
);
