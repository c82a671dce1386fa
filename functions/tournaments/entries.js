import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { backOut, enter, replacePlayer, withdraw } from '../domain/entries.js';
import { MODES, teamSize } from '../domain/modes.js';
import { isCash } from '../domain/tournaments.js';
import { playerCall } from '../lib/callable.js';
import { denied, invalid } from '../lib/refusals.js';
import { id } from '../lib/schemas.js';
import { requireMethod } from '../payments/methods.js';
import { readVisiblePlayers } from '../players/visibility.js';
import { commit, hasAccount, readTournament, requireLivePlayer } from './records.js';

const MAX_TEAMMATES = teamSize(MODES.at(-1)) - 1;
const ACTIONS = { withdraw, backOut, replace: replacePlayer };

/** A deleted player and one who blocked the captain get the same reason, so no block is given away. */
async function requireAvailable(transaction, captainId, playerIds) {
  const visible = await readVisiblePlayers(transaction, captainId, playerIds);
  for (const playerId of playerIds) {
    const player = visible.find((one) => one.id === playerId);
    if (!player || !(await hasAccount(transaction, player))) {
      throw denied('teammate-unavailable', { playerId });
    }
  }
}

/** Enters the caller's team. A cash entry counts once the payment `charge_{entryId}` succeeds. */
export const enterTournament = playerCall(
  { tournamentId: id, teammateIds: z.array(id).max(MAX_TEAMMATES), methodId: id.nullish() },
  async ({ tournamentId, teammateIds, methodId }, { playerId: captainId }) => {
    const request = { entryId: randomUUID(), captainId, teammateIds, methodId };
    const { entryId } = await commit(async (transaction) => {
      const state = await readTournament(transaction, tournamentId, 'entries');
      if (isCash(state.tournament)) await requireMethod(captainId, 'paying', methodId);
      const changes = enter(state, request);
      await requireLivePlayer(transaction, captainId);
      await requireAvailable(transaction, captainId, teammateIds);
      return changes;
    });
    return { entryId };
  },
);

export const changeEntry = playerCall(
  {
    tournamentId: id,
    entryId: id,
    action: z.enum(Object.keys(ACTIONS)),
    inId: id.nullish(),
    outId: id.nullish(),
  },
  async ({ tournamentId, action, ...change }, { playerId: actorId }) => {
    const isReplacing = action === 'replace';
    if (isReplacing && !change.inId) throw invalid('invalid-field', { field: 'inId' });

    await commit(async (transaction) => {
      const state = await readTournament(transaction, tournamentId, 'entries');
      const changes = ACTIONS[action](state, { ...change, actorId });
      if (isReplacing) await requireAvailable(transaction, actorId, [change.inId]);
      return changes;
    });
    return { entryId: change.entryId };
  },
);
