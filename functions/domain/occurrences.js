import { DateTime, IANAZone } from 'luxon';
import { datesOf } from './series.js';

/** A time that the clocks skip moves on by the skip. One that they repeat means the first. */
function startOn(date, { startTime, timeZone }) {
  const readings = DateTime.fromISO(`${date}T${startTime}`, {
    zone: timeZone,
  }).getPossibleOffsets();
  return DateTime.min(...readings);
}

/**
 * A series' games that start after `now`, as `{ date, localTime, startsAt }`: the date and time in
 * the series' zone, and the instant. A series in an unknown zone has none.
 */
export function occurrencesOf(series, now) {
  if (!IANAZone.isValidZone(series.timeZone)) return [];
  const today = DateTime.fromMillis(now, { zone: series.timeZone }).toISODate();

  return datesOf(series, today)
    .filter((date) => !series.cancelledDates.includes(date))
    .map((date) => {
      const start = startOn(date, series);
      return { date, localTime: start.toFormat('HH:mm'), startsAt: start.toMillis() };
    })
    .filter(({ startsAt }) => startsAt > now);
}
