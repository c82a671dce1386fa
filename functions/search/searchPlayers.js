import { z } from 'zod';
import { MAX_LENGTH } from '../domain/limits.js';
import { cardOf } from '../domain/search/card.js';
import { CURSOR_PATTERN, findPage } from '../domain/search/page.js';
import { db } from '../lib/admin.js';
import { playerCall } from '../lib/callable.js';
import { readVisiblePlayers } from '../players/visibility.js';
import { storedIndex } from './nameIndex.js';

export const searchPlayers = playerCall(
  { query: z.string().max(MAX_LENGTH.query), cursor: z.string().regex(CURSOR_PATTERN).nullish() },
  async ({ query, cursor }, { playerId }) => {
    const { entries, nextCursor } = await findPage(storedIndex(playerId), query, cursor);
    const foundIds = entries.map((entry) => entry.playerId);
    const players = await readVisiblePlayers(db(), playerId, foundIds);
    return { players: players.map(cardOf), nextCursor };
  },
);
