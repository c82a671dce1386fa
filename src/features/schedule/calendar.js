import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

export const DAYS_PER_WEEK = 7;

// A Sunday on which no clocks changed, so that every time of day exists on it.
const PLAIN_SUNDAY = '2023-01-01';

/** The Date at which the device's own clock shows this date and time. */
export const fromWallClock = ({ date = PLAIN_SUNDAY, time = '12:00' }) =>
  new Date(`${date}T${time}`);

export const fromWeekday = (weekday) => addDays(fromWallClock({}), weekday);
export const toDateString = (instant) => format(instant, 'yyyy-MM-dd');
export const toTimeString = (instant) => format(instant, 'HH:mm');
