import { DAY } from './time.js';

/** Two years, even when they hold a leap day. */
export const MAX_SERIES_DAYS = 731;

/** Sunday is 0, as in `Date`. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const weekdayOf = (date) => new Date(date).getUTCDay();

/** The dates from `firstDate` to a series' end that fall on its weekdays. Dates are `yyyy-MM-dd`. */
export function datesOf({ weekdays, endDate }, firstDate) {
  const dates = [];
  for (let day = Date.parse(firstDate); day <= Date.parse(endDate); day += DAY) {
    if (weekdays.includes(weekdayOf(day))) dates.push(new Date(day).toISOString().slice(0, 10));
  }
  return dates;
}

/** Why a series can't end on its `endDate`, or null if it can. */
export function endDateProblem(series, today) {
  const days = (Date.parse(series.endDate) - Date.parse(today)) / DAY;
  if (days < 0) return 'series-ended';
  if (!(days <= MAX_SERIES_DAYS)) return 'series-too-long';
  const hasNoGames = series.weekdays.length > 0 && datesOf(series, today).length === 0;
  return hasNoGames ? 'series-too-short' : null;
}
