import { sidesOf } from '../../functions/domain/bracket.js';
import { HOUR } from '../../functions/domain/time.js';
import { viewTournament } from '../../functions/tournaments/records.js';
import { localStack } from '../../scripts/lib/localStack.js';
import { eventually } from './backend.js';
import { uniqueName } from './players.js';

export const portalUrl = (route = '') => `${localStack().functionsUrl}/hostPortal/${route}`;

/** The portal as a browser that holds `cookie` reaches it. */
export const portalWith = (cookie = '') => ({
  cookie,
  async get(route) {
    const response = await fetch(portalUrl(route), { headers: { cookie } });
    return { status: response.status, page: await response.text() };
  },
  async post(route, input) {
    const response = await fetch(portalUrl(route), {
      method: 'POST',
      headers: { cookie, 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    const setCookie = response.headers.get('Set-Cookie');
    return { status: response.status, setCookie, ...(await response.json()) };
  },
});

export async function openPortal(player) {
  const idToken = await player.auth.currentUser.getIdToken();
  const { setCookie } = await portalWith().post('session', { idToken });
  return portalWith(setCookie.split(';')[0]);
}

/** The create form, filled in. An `entryFee` makes it a cash tournament. */
export const tournamentForm = (fields = {}) => ({
  name: uniqueName('Cup'),
  courtName: 'Rucker Park',
  startsAt: Date.now() + HOUR,
  mode: '1v1',
  maxTeams: '4',
  entryType: 'entryFee' in fields ? 'cash' : 'free',
  ...fields,
});

function accepted(reply) {
  if (reply.status !== 200) throw new Error(reply.message);
  return reply;
}

/** Creates a tournament in a host's `portal`, and returns the ways to act on it and look at it. */
export async function hostTournament(portal, fields) {
  const form = tournamentForm(fields);
  const { tournamentId } = accepted(await portal.post('create', form));
  const post = (route, input) => portal.post(route, { tournamentId, ...input });
  const view = () => viewTournament(tournamentId, 'entries', 'matches', 'payments', 'payouts');

  async function enter([captain, ...teammates], methodId = 'test-card') {
    const teammateIds = teammates.map(({ playerId }) => playerId);
    return (await captain.call('enterTournament', { tournamentId, teammateIds, methodId })).entryId;
  }

  /** The records, once no payment is waiting for its first event. */
  const settled = () =>
    eventually(async () => {
      const state = await view();
      if (state.payments.some(({ status }) => status === 'Pending')) throw new Error('Unsettled');
      return state;
    });

  const payIn = (team, methodId) => enter(team, methodId).finally(settled);

  /** The match that an entry plays next, as a result form names it. */
  async function matchOf(entryId) {
    const { matches } = await view();
    const match = matches.find((one) => sidesOf(one).includes(entryId) && !one.winnerEntryId);
    return { matchId: match.id, sides: sidesOf(match) };
  }

  return { tournamentId, name: form.name, post, view, enter, settled, payIn, matchOf };
}

/** A cash tournament that the `winners` have won by walkover, with their prizes Available. */
export async function wonTournament(portal, { winners, losers, entryFee }) {
  const cup = await hostTournament(portal, {
    mode: `${winners.length}v${winners.length}`,
    entryFee,
  });
  const walkoverTo = await cup.payIn(winners);
  await cup.payIn(losers);
  accepted(await cup.post('start'));
  const final = await cup.matchOf(walkoverTo);
  accepted(await cup.post('walkover', { ...final, walkoverTo, confirmed: true }));
  return cup;
}
