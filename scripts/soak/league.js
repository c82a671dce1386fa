import { newPlayers } from '../../tests/support/players.js';
import { openPortal } from '../../tests/support/tournaments.js';
import { openPhone } from './phone.js';
import { recordEvents } from './triggers.js';

/**
 * The players of a run, and all that the server has told them. Each of `requests` is a kind of outbox
 * item: how to `send` it, the documents that it `writes`, and the `refusals` that a race can explain.
 */
export async function openLeague(size, requests) {
  const players = await newPlayers(size);
  const phones = await Promise.all(players.map((player) => openPhone(player, requests)));
  const { events, note } = await recordEvents();
  const outcomes = [];

  return {
    phones,
    events,
    note,
    outcomes,
    portal: await openPortal(players[0]),
    cup: null,
    openGames: [],
    tournamentGames: [],
    rulings: new Map(),

    phoneOf: (playerId) => phones.find((phone) => phone.playerId === playerId),
    acknowledged: (kind) => outcomes.filter((one) => one.kind === kind && !one.refused),
    unexplainedRefusals: () =>
      outcomes
        .filter(({ kind, refused }) => refused && !requests[kind].refusals?.includes(refused))
        .map((outcome) => `refused: ${JSON.stringify(outcome)}`),

    async send(phone, kind, lane, payload) {
      const answer = await phone.send(kind, lane, payload);
      const outcome = { ...payload, ...answer, kind, playerId: phone.playerId };
      outcomes.push(outcome);
      if (!outcome.refused) await Promise.all(requests[kind].writes?.(outcome).map(note) ?? []);
      return outcome;
    },
  };
}
