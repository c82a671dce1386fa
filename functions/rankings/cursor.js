import { createHash } from 'node:crypto';
import { invalid } from '../lib/refusals.js';

const CURSOR_PATTERN = /^(-?\d{1,16})\.([\w-]{1,160})\.[\w-]+$/;

/**
 * A place on a board, with a checksum that ties it to that board. It needs no secret: it carries no
 * rank, and opens nothing that paging would not.
 */
export function writeCursor(selection, { sortKey, playerId }) {
  const checksum = createHash('sha256')
    .update(JSON.stringify([selection, sortKey, playerId]))
    .digest('base64url');
  return [sortKey, playerId, checksum].join('.');
}

/** Refuses a cursor that was altered, or that came from another board. */
export function readCursor(selection, cursor) {
  const [, sortKey, playerId] = CURSOR_PATTERN.exec(cursor) ?? [];
  const mark = { sortKey: Number(sortKey), playerId };
  if (playerId && cursor === writeCursor(selection, mark)) return mark;
  throw invalid('wrong-board-cursor', { field: 'cursor' });
}
