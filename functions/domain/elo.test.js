import fc from 'fast-check';
import { kFactor, rateGame, winChance } from './elo.js';

const standing = (rating, games = 0) => ({ rating, wins: games, losses: 0 });

function rate(winners, losers) {
  const [teamA, teamB] = [
    winners.map((_, index) => `a${index}`),
    losers.map((_, index) => `b${index}`),
  ];
  const entries = [...winners, ...losers].map((each, index) => [[...teamA, ...teamB][index], each]);
  const standings = Object.fromEntries(entries);
  return {
    changes: rateGame({ teamA, teamB, scoreA: 21, scoreB: 15 }, standings),
    mirrored: rateGame({ teamA: teamB, teamB: teamA, scoreA: 0, scoreB: 1 }, standings),
  };
}

const afters = (winners, losers) => rate(winners, losers).changes.map(({ after }) => after);

test.each([
  ['two new players', [undefined], [undefined], [1016, 984]],
  ['an upset', [standing(1200)], [standing(1400)], [1224, 1376]],
  ['a huge favourite', [standing(1900)], [standing(1000)], [1900, 1000]],
  ['a 30th game and a 31st', [standing(1000, 29)], [standing(1000, 30)], [1016, 988]],
  [
    'teams by their averages',
    [standing(900), standing(1500)],
    [standing(1400), standing(1400, 30)],
    [924, 1524, 1376, 1382],
  ],
])('rates %s', (_, winners, losers, expected) => expect(afters(winners, losers)).toEqual(expected));

test('400 points are odds of ten to one', () => {
  expect(winChance(1400, 1000) / winChance(1000, 1400)).toBeCloseTo(10);
});

const anyStanding = fc.record({ rating: fc.nat(3000), wins: fc.nat(40), losses: fc.nat(40) });
const anyTeams = fc.integer({ min: 1, max: 5 }).chain((size) => {
  const team = fc.array(anyStanding, { minLength: size, maxLength: size });
  return fc.tuple(team, team);
});

test('a win never costs, a loss never earns, and neither moves a rating past K', () => {
  fc.assert(
    fc.property(anyTeams, (teams) => {
      rate(...teams).changes.forEach(({ won, before, after }, index) => {
        const { wins, losses } = teams.flat()[index];
        const earned = won ? after - before : before - after;
        expect(Number.isInteger(after)).toBe(true);
        expect(earned).toBeGreaterThanOrEqual(0);
        expect(earned).toBeLessThanOrEqual(kFactor(wins + losses));
      });
    }),
  );
});

test('neither the margin nor who logged the game matters', () => {
  fc.assert(
    fc.property(anyTeams, (teams) => {
      const { changes, mirrored } = rate(...teams);
      expect(mirrored).toEqual(expect.arrayContaining(changes));
    }),
  );
});
