import { DAY } from '../../functions/domain/time.js';

/** The date in UTC, some days from now. */
export const dateIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

export const aSeries = (hostId, fields) => ({
  hostId,
  title: 'Evening run',
  court: 'Zilker Park',
  mode: '5v5',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startTime: '18:00',
  timeZone: 'America/Chicago',
  endDate: dateIn(14),
  cancelledDates: [],
  ...fields,
});
