import { doc, setDoc, where } from 'firebase/firestore';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import { MAX_SERIES_DAYS } from '../../functions/domain/series.js';
import { aSeries, dateIn } from '../support/series.js';
import { OTHER, OWNER, PLAYERS, SOME_ID, as, describeAccess, isAllowed, plant } from './harness.js';

const path = `recurringSeries/${SOME_ID}`;
const save = (fields, actor = 'owner') =>
  isAllowed(setDoc(doc(as(actor), path), aSeries(OWNER, fields)));
const dates = (length) => Array.from({ length }, (_, day) => dateIn(day));

describeAccess('recurringSeries', {
  path,
  data: aSeries(OWNER),
  change: { cancelledDates: dates(2) },
  filters: [where('hostId', '==', OWNER)],
  allow: { get: PLAYERS, list: PLAYERS, create: ['owner'], update: ['owner'], delete: ['owner'] },
  serverOnly: { occurrences: [] },
});

describeAccess('occurrences', {
  path: `occurrences/${SOME_ID}_2027-03-01`,
  data: { seriesId: SOME_ID, hostId: OWNER, startsAt: new Date() },
  filters: [where('hostId', '==', OWNER)],
  allow: { get: PLAYERS, list: PLAYERS },
});

test('a series can be neither taken nor given away', async () => {
  await plant({ [path]: aSeries(OWNER) });
  expect(await save({ hostId: OTHER }, 'other')).toBe(false);
  expect(await save({ hostId: OTHER })).toBe(false);
});

test.each([
  ['title', (length) => 'x'.repeat(length), MAX_LENGTH.label],
  ['court', (length) => 'x'.repeat(length), MAX_LENGTH.label],
  ['cancelledDates', dates, MAX_SERIES_DAYS],
  // East of Greenwich, a host's today can be UTC's tomorrow.
  ['endDate', dateIn, MAX_SERIES_DAYS + 1],
])('%s stops at its limit', async (field, make, limit) => {
  expect(await save({ [field]: make(limit) })).toBe(true);
  expect(await save({ [field]: make(limit + 1) })).toBe(false);
});

test.each([
  ['title', ['Run 🏀'], ['', 7]],
  ['mode', ['1v1'], ['6v6', 5]],
  ['weekdays', [[0], [6, 1]], [[], [7], [-1], [1, 1], ['1'], 1]],
  ['startTime', ['00:00', '23:59'], ['24:00', '18:60', '6:00', '18:00:00', 18]],
  [
    'timeZone',
    ['UTC', 'Etc/GMT+5', 'America/Port-au-Prince', 'America/Argentina/Buenos_Aires'],
    ['', 'Chicago', 'local', '+02:00', null],
  ],
  ['endDate', [dateIn(0)], ['2027-02-30', '2027-13-01', '1/3/2027', `${dateIn(1)},`, new Date()]],
  ['cancelledDates', [[]], [['tomorrow'], [dates(2).join()], [20270301], dateIn(1)]],
])('%s takes only well-formed values', async (field, good, bad) => {
  const allowed = [];
  for (const value of [...good, ...bad]) if (await save({ [field]: value })) allowed.push(value);
  expect(allowed).toEqual(good);
});
