import { HOUR } from '../../functions/domain/time.js';
import { ABANDONED_AFTER } from '../../functions/domain/tournaments.js';
import { doc, transact } from '../../functions/lib/firestore.js';
import { auditTournament } from '../../functions/payments/audit.js';
import { requireSettled } from '../../functions/tournaments/erase.js';
import { cancelAbandoned } from '../../functions/tournaments/index.js';
import { newPlayers } from '../support/players.js';
import { hostTournament, openPortal } from '../support/tournaments.js';

let portal, ana, ben;

beforeEach(async () => {
  let host;
  [host, ana, ben] = await newPlayers(3);
  portal = await openPortal(host);
});

const statusOf = async (cup) => (await cup.view()).tournament.status;

const backdate = ({ tournamentId }, age) =>
  doc('tournaments', tournamentId).update({ startsAt: new Date(Date.now() - age) });

async function sweepAfter(wait) {
  const later = Date.now() + wait;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  const sweep = cancelAbandoned.run();
  clock.mockRestore();
  await sweep;
}

test('a tournament that is never started is cancelled 30 days after its start time', async () => {
  const [late, abandoned] = [await hostTournament(portal), await hostTournament(portal)];
  await backdate(late, ABANDONED_AFTER - HOUR);
  await backdate(abandoned, ABANDONED_AFTER + HOUR);
  await sweepAfter(0);
  expect([await statusOf(late), await statusOf(abandoned)]).toEqual(['Open', 'Cancelled']);
});

test('a Live one lasts while its bracket moves, then refunds and frees its players', async () => {
  const cup = await hostTournament(portal, { entryFee: '10' });
  for (const player of [ana, ben]) await cup.payIn([player]);
  await cup.post('start');
  await backdate(cup, 2 * ABANDONED_AFTER);

  await sweepAfter(ABANDONED_AFTER - HOUR);
  expect(await statusOf(cup)).toBe('Live');

  await Promise.all([1, 2].map(() => sweepAfter(ABANDONED_AFTER)));
  const { tournament, payments } = await cup.settled();
  expect(tournament.status).toBe('Cancelled');
  expect(payments.filter(({ kind }) => kind === 'refund')).toMatchObject([
    { amountCents: 1000, status: 'Succeeded' },
    { amountCents: 1000, status: 'Succeeded' },
  ]);
  expect(await auditTournament(cup.tournamentId)).toEqual([]);
  await expect(transact((work) => requireSettled(work, ana.playerId, {}))).resolves.toBeUndefined();
});
