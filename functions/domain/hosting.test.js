import fc from 'fast-check';
import { sidesOf, takesResult } from './bracket.js';
import { enter } from './entries.js';
import { gameOf, recordResult, start } from './hosting.js';
import { tournamentInMemory } from './tournaments.fixture.js';

function started(teamCount, maxTeams = 32) {
  const { state, apply, attempt, newId } = tournamentInMemory({ entryFeeCents: 0, maxTeams });
  for (let team = 0; team < teamCount; team += 1) {
    apply(enter(state, { entryId: `entry${team}`, captainId: `player${team}`, teammateIds: [] }));
  }
  const refusal = attempt(() => start(state, newId));
  const record = (match, result) =>
    attempt(() => recordResult(state, { matchId: match.id, sides: sidesOf(match), ...result }));
  return { state, refusal, record };
}

const A_WINS = { scoreA: 21, scoreB: 15 };
const B_WINS = { scoreA: 9, scoreB: 11 };
const FIELD_SIZES = Array.from({ length: 31 }, (_, index) => index + 2);

test.each([
  [6, 8, ['entry0', 'entry1']],
  [3, 32, ['entry0']],
  [8, 8, []],
])('%d entries with room for %d give byes to %j', (teamCount, maxTeams, byes) => {
  const { matches } = started(teamCount, maxTeams).state;
  const through = matches.filter(({ decidedBy }) => decidedBy === 'bye');
  expect(through.map(({ winnerEntryId }) => winnerEntryId)).toEqual(byes);
});

test.each(FIELD_SIZES)('%d entries give one champion, whatever is entered or corrected', (size) => {
  const choices = fc.infiniteStream(fc.noBias(fc.nat()));
  const property = fc.property(choices, (stream) => {
    const pick = (options) => options[stream.next().value % options.length];
    const { state, record } = started(size);
    const firstRound = state.matches.filter(({ round }) => round === 1);
    expect(firstRound.filter((match) => !sidesOf(match).some(Boolean))).toEqual([]);

    while (state.tournament.status === 'Live') {
      const match = pick(state.matches.filter((one) => takesResult(state.matches, one)));
      const result = pick([A_WINS, B_WINS, { walkoverTo: pick(sidesOf(match)) }]);
      expect(record(match, { ...result, confirmed: true })).toBeUndefined();
    }

    // Everyone but the champion has lost exactly once.
    const losers = state.matches.flatMap((match) =>
      sidesOf(match).filter((entryId) => entryId && entryId !== match.winnerEntryId),
    );
    expect([...losers, state.tournament.championEntryId].sort()).toEqual(
      state.entries.map(({ id }) => id).sort(),
    );
    expect(state.payouts).toEqual([]);
  });
  fc.assert(property, { numRuns: 8 });
});

test('one team is not a tournament', () => {
  expect(started(1).refusal).toBe('too-few-teams');
});

test('a result can be corrected until the next match has one', () => {
  const { state, record } = started(8);
  const semiFinal = () => state.matches[4];
  expect(record(semiFinal(), A_WINS)).toBe('match-locked');
  record(state.matches[0], A_WINS);
  record(state.matches[1], A_WINS);
  const seenBefore = semiFinal();

  record(state.matches[0], B_WINS);
  expect(sidesOf(semiFinal())).toEqual(['entry7', 'entry3']);
  expect(record(seenBefore, A_WINS)).toBe('match-changed');

  record(semiFinal(), A_WINS);
  expect(record(state.matches[0], A_WINS)).toBe('match-locked');
  expect(state.tournament.currentRound).toBe(1);
});

test('a bye, a tie and a walkover to an outsider are refused', () => {
  const { state, record } = started(3);
  const [bye, played] = state.matches;
  expect(record(bye, A_WINS)).toBe('match-locked');
  expect(record(played, { scoreA: 9, scoreB: 9 })).toBe('match-tied');
  expect(record(played, { walkoverTo: 'entry0' })).toBe('match-changed');
});

test('the final needs confirming, and then stands', () => {
  const { state, record } = started(2);
  expect(record(state.matches[0], B_WINS)).toBe('confirm-final');
  record(state.matches[0], { ...B_WINS, confirmed: true });
  const [final] = state.matches;

  expect(record(final, { ...B_WINS, confirmed: true })).toBeUndefined();
  expect(record(final, { ...A_WINS, confirmed: true })).toBe('tournament-completed');
  expect(state.matches).toEqual([final]);
  expect(gameOf(state, final)).toMatchObject({
    teamA: ['player1'],
    teamB: ['player0'],
    scoreA: 11,
    scoreB: 9,
  });
});
