import fc from 'fast-check';
import { occurrencesOf } from './occurrences.js';
import { endDateProblem } from './series.js';
import { DAY } from './time.js';

const NEW_YEAR = Date.parse('2027-01-01T00:00Z');
const SUNDAYS = {
  weekdays: [0],
  startTime: '18:00',
  timeZone: 'America/Chicago',
  endDate: '2027-12-31',
  cancelledDates: [],
};

const startsOn = (date, fields) =>
  occurrencesOf({ ...SUNDAYS, ...fields }, NEW_YEAR)
    .filter((occurrence) => occurrence.date === date)
    .map(({ localTime, startsAt }) => [localTime, new Date(startsAt)]);

test.each([
  ['2027-03-07', '18:00', '18:00', '-06:00'],
  ['2027-03-14', '18:00', '18:00', '-05:00'],
  ['2027-10-31', '18:00', '18:00', '-05:00'],
  ['2027-11-07', '18:00', '18:00', '-06:00'],
  ['2027-03-14', '02:30', '03:30', '-05:00'],
  ['2027-11-07', '01:30', '01:30', '-05:00'],
])('on %s, %s in Chicago is one game, at %s%s', (date, startTime, localTime, offset) => {
  expect(startsOn(date, { startTime })).toEqual([
    [localTime, new Date(`${date}T${localTime}${offset}`)],
  ]);
});

test('the end date has its game, and a cancelled date has none', () => {
  const series = { ...SUNDAYS, endDate: '2027-01-17', cancelledDates: ['2027-01-10'] };
  expect(occurrencesOf(series, NEW_YEAR).map(({ date }) => date)).toEqual([
    '2027-01-03',
    '2027-01-17',
  ]);
});

test('an unknown zone has no games', () => {
  expect(occurrencesOf({ ...SUNDAYS, timeZone: 'America/Atlantis' }, NEW_YEAR)).toEqual([]);
});

test("each week has a game on each weekday, at the same time by the zone's own clocks", () => {
  const zones = [
    'America/Chicago',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
  ];
  const fields = fc.record({
    timeZone: fc.constantFrom(...zones),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    startTime: fc.constantFrom('00:00', '06:15', '18:00', '23:59'),
  });
  const instants = fc.integer({ min: NEW_YEAR, max: NEW_YEAR + 365 * DAY });
  fc.assert(
    fc.property(fields, instants, ({ timeZone, weekdays, startTime }, now) => {
      const endDate = new Date(now + 16 * DAY).toISOString().slice(0, 10);
      const games = occurrencesOf({ ...SUNDAYS, timeZone, weekdays, startTime, endDate }, now);
      const clock = new Intl.DateTimeFormat('en-GB', {
        timeZone,
        weekday: 'short',
        hour: '2-digit',
        minute: '2-digit',
      });
      const names = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
      const firstWeek = games.slice(0, weekdays.length);

      expect(firstWeek.map(({ startsAt }) => clock.format(startsAt)).sort()).toEqual(
        weekdays.map((weekday) => `${names[weekday]} ${startTime}`).sort(),
      );
      expect(firstWeek[0].startsAt).toBeGreaterThan(now);
      expect(firstWeek.at(-1).startsAt).toBeLessThan(now + 7.1 * DAY);
    }),
    { numRuns: 80 },
  );
});

test.each([
  ['2027-01-06', 'series-ended'],
  ['2027-01-09', 'series-too-short'],
  ['2027-01-10', null],
  ['2029-01-07', null],
  ['2029-01-08', 'series-too-long'],
])('seen from 7 January 2027, Sundays until %s are %s', (endDate, problem) => {
  expect(endDateProblem({ ...SUNDAYS, endDate }, '2027-01-07')).toBe(problem);
});
