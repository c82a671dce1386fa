import fc from 'fast-check';
import { sidesOf, takesResult } from './bracket.js';
import { backOut, enter, replacePlayer, withdraw } from './entries.js';
import { cancel, recordResult, start } from './hosting.js';
import { teamSize } from './modes.js';
import { FEE_CENTS, totalCents } from './money.js';
import { moneyDifferences } from './moneyAudit.js';
import { applyPaymentEvent } from './paymentEvents.js';
import { claim, forfeit } from './payments.js';
import { tournamentInMemory } from './tournaments.fixture.js';
import { UNFINISHED } from './tournaments.js';

const PLAYERS = Array.from({ length: 23 }, (_, index) => `player${index}`);
const pick = (options, choice) => options[choice % options.length];

// What can really become of a payment, and the events that the service sends about it.
const GOES_THROUGH = { hasMoved: true, events: ['Succeeded'] };
const IS_REFUSED = { hasMoved: false, events: ['Failed'] };
const SUCCEEDS_ON_RETRY = { hasMoved: true, events: ['Failed', 'Succeeded'] };
const COMES_BACK = { hasMoved: false, events: ['Succeeded', 'Failed'] };
const FATES = {
  charge: [GOES_THROUGH, GOES_THROUGH, GOES_THROUGH, IS_REFUSED, SUCCEEDS_ON_RETRY],
  refund: [GOES_THROUGH, IS_REFUSED, COMES_BACK],
  payout: [GOES_THROUGH, IS_REFUSED, COMES_BACK],
};

/** A cash tournament, everything that anyone can do to it, and the bank's own view of its money. */
function cashTournament(details, luck = [0]) {
  const { state, apply, attempt, newId } = tournamentInMemory({ maxTeams: 4, ...details });
  const deleted = new Set();
  const fateOf = (payment) =>
    pick(FATES[payment.kind], pick(luck, state.payments.indexOf(payment)));

  function report(paymentId, status) {
    const payment = state.payments.find(({ id }) => id === paymentId);
    const payout = state.payouts.find(({ id }) => id === payment.payoutId);
    const isPlayerDeleted = deleted.has(payment.playerId);
    const event = { status, problem: status === 'Failed' ? 'refused' : null, externalRef: 'ref' };
    return applyPaymentEvent({ ...state, payment, payout, isPlayerDeleted }, event);
  }

  const onOneOf = (records, choice, act) => (records.length > 0 ? act(pick(records, choice)) : {});
  const reportOneOf = (payments, a, b) =>
    onOneOf(payments, a, (payment) => report(payment.id, pick(fateOf(payment).events, b)));

  const moves = {
    join(a) {
      const team = Array.from({ length: teamSize(state.tournament.mode) }, (_, n) =>
        pick(PLAYERS, a + n),
      );
      return enter(state, { entryId: newId(), captainId: team[0], teammateIds: team.slice(1) });
    },
    withdraw: (a) =>
      onOneOf(state.entries, a, ({ id }) => withdraw(state, { entryId: id, actorId: 'host' })),
    backOut: (a, b) =>
      onOneOf(state.entries, a, ({ id, playerIds }) =>
        backOut(state, { entryId: id, actorId: pick(playerIds, b) }),
      ),
    replace: (a, b) =>
      onOneOf(state.entries, a, ({ id, captainId, playerIds }) =>
        replacePlayer(state, {
          entryId: id,
          actorId: captainId,
          inId: pick(PLAYERS, b),
          outId: playerIds[2],
        }),
      ),
    start: () => start(state, newId),
    cancel: () => cancel(state),
    play: (a, b) =>
      onOneOf(
        state.matches.filter((match) => takesResult(state.matches, match)),
        a,
        (match) => {
          const sides = sidesOf(match);
          return recordResult(state, {
            matchId: match.id,
            sides,
            walkoverTo: pick(sides, b),
            confirmed: true,
          });
        },
      ),
    claim: (a) => onOneOf(state.payouts, a, (payout) => claim(payout, { externalRef: 'bank' })),
    forfeit: (a) =>
      onOneOf(state.payouts, a, (payout) => deleted.add(payout.playerId) && forfeit(payout)),
    firstEvent: (a, b) =>
      reportOneOf(
        state.payments.filter(({ status }) => status === 'Pending'),
        a,
        b,
      ),
    anyEvent: (a, b) => reportOneOf(state.payments, a, b),
  };

  /** Delivers every event, those of the payments that it causes too, and returns what the bank holds. */
  function settle() {
    for (let index = 0; index < state.payments.length; index += 1) {
      const payment = state.payments[index];
      for (const status of fateOf(payment).events) apply(report(payment.id, status));
    }
    const moved = state.payments.filter((payment) => fateOf(payment).hasMoved);
    const [paidIn, paidOut] = [true, false].map((isIn) =>
      moved.filter(({ kind }) => (kind === 'charge') === isIn),
    );
    return totalCents(paidIn) - totalCents(paidOut);
  }

  const make = (move, a = 0, b = 0) => attempt(() => moves[move](a, b));
  return { state, make, settle, report: (...event) => apply(report(...event)) };
}

const MOVE_WEIGHTS = {
  join: 14,
  firstEvent: 14,
  anyEvent: 10,
  play: 12,
  claim: 8,
  start: 3,
  withdraw: 3,
  replace: 3,
  backOut: 1,
  forfeit: 1,
  cancel: 1,
};

test('cents in equal cents out under any order of joins, cancels, claims and events', () => {
  const move = fc.oneof(
    ...Object.entries(MOVE_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  );
  const story = fc.array(fc.tuple(move, fc.nat(999), fc.nat(999)), { maxLength: 150, size: 'max' });
  const details = fc.record({
    mode: fc.constantFrom('1v1', '3v3'),
    entryFeeCents: fc.integer(FEE_CENTS),
  });
  const luck = fc.array(fc.nat(14), { minLength: 7 });
  const reached = new Set();

  fc.assert(
    fc.property(details, luck, fc.noBias(story), (tournament, fates, steps) => {
      const { state, make, settle } = cashTournament(tournament, fates);
      for (const step of steps) {
        make(...step);
        expect(moneyDifferences(state)).toEqual([]);
      }
      const held = settle();
      const { status, prizeCents, teams, maxTeams } = state.tournament;
      const unsent = state.payouts.filter((payout) => payout.status !== 'Paid');
      expect(held).toBe((UNFINISHED.includes(status) ? prizeCents : 0) + totalCents(unsent));
      expect(moneyDifferences(state)).toEqual([]);

      const players = state.entries.flatMap(({ playerIds }) => playerIds);
      expect(new Set(players).size).toBe(players.length);
      expect(teams.length).toBeLessThanOrEqual(maxTeams);
      for (const record of [state.tournament, ...state.payouts]) reached.add(record.status);
    }),
  );
  // The stories reach every ending, and leave nothing Processing.
  expect(reached).toEqual(
    new Set(['Open', 'Live', 'Completed', 'Cancelled', 'Available', 'Paid', 'Forfeited']),
  );
});

function withChampion() {
  const cup = cashTournament({ entryFeeCents: 5000 });
  cup.make('join', 0);
  cup.make('join', 1);
  cup.settle();
  cup.make('start');
  cup.make('play');
  return cup;
}

test.each([
  [['Succeeded', 'Succeeded'], 'Paid'],
  [['Succeeded', 'Failed'], 'Available'],
  [['Failed', 'Succeeded', 'Failed'], 'Available'],
])('after the events %j a payout is %s', (events, status) => {
  const { state, make, report } = withChampion();
  make('claim');
  for (const event of events) report('payout_cup_player0_1', event);
  expect(state.payouts).toMatchObject([{ status, amountCents: 10_000 }]);
});

test("a failed attempt's late events leave the next attempt alone", () => {
  const { state, make, report } = withChampion();
  make('claim');
  report('payout_cup_player0_1', 'Failed');
  expect(state.payouts).toMatchObject([{ status: 'Available', problem: 'refused' }]);
  make('claim');
  for (const event of ['Succeeded', 'Failed']) report('payout_cup_player0_1', event);
  expect(state.payouts).toMatchObject([{ status: 'Processing', problem: null }]);
});

test('an unpaid entry is not drawn, and its late charge is refunded', () => {
  const { state, make, report } = cashTournament({ entryFeeCents: 5000 });
  for (const captain of [0, 1, 2]) make('join', captain);
  const [first, second, late] = state.payments;
  expect(make('start')).toBe('too-few-teams');
  for (const { id } of [first, second]) report(id, 'Succeeded');
  make('start');

  expect(report(late.id, 'Succeeded').payments).toMatchObject([
    { kind: 'charge', problem: 'no-place' },
    { kind: 'refund', playerId: 'player2', amountCents: 5000 },
  ]);
  expect(state.matches).toHaveLength(1);
  expect(state.tournament.prizeCents).toBe(10_000);
});

test('the audit finds a prize that the fees do not cover', () => {
  const { state } = withChampion();
  state.payouts[0].amountCents += 1;
  expect(moneyDifferences(state)).toMatchObject([{ expected: 10_000, actual: 10_001 }]);
});
