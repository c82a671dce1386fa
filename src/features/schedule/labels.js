import { WEEKDAYS_FROM_MONDAY } from '@basketball/functions/domain/series.js';
import { format } from 'date-fns/format';
import i18next from 'i18next';
import { formatTimeOfDay } from '../../lib/format.js';
import {
  DAYS_PER_WEEK,
  fromWallClock,
  fromWeekday,
  toDateString,
  toTimeString,
} from './calendar.js';

export const zoneLabel = (timeZone) => timeZone.replace(/_/g, ' ');

const inZone = (days, time, timeZone) =>
  i18next.t('schedule:inZone', {
    days,
    time: formatTimeOfDay(fromWallClock({ time })),
    place: zoneLabel(timeZone).split('/').at(-1),
  });

/** "Mon, Wed at 6:00 PM Chicago time". */
export function repeatsLabel({ weekdays, startTime, timeZone }) {
  const names = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday)).map(
    (weekday) => format(fromWeekday(weekday), 'EEE'),
  );
  const days = names.length === DAYS_PER_WEEK ? i18next.t('schedule:daily') : names.join(', ');
  return inZone(days, startTime, timeZone);
}

/** An occurrence's day and time in its series' zone, or null where the device's are the same. */
export function ownTimeLabel({ startsAt, date, localTime, timeZone }) {
  if (toDateString(startsAt) === date && toTimeString(startsAt) === localTime) return null;
  return inZone(format(fromWallClock({ date }), 'EEE'), localTime, timeZone);
}
