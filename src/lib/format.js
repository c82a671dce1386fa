import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { MINUTE } from '@basketball/functions/domain/time.js';
import i18next from 'i18next';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAYS_WITH_OBVIOUS_YEAR = 90;

export const formatTimeOfDay = (instant) => format(instant, 'p');

/** "Today", "Mon, Mar 8", or "Mar 8, 2025" far into another year. */
export function formatDay(instant, now = Date.now()) {
  const days = differenceInCalendarDays(instant, now);
  if (days in NEAR_DAYS) return i18next.t(`time.${NEAR_DAYS[days]}`);
  const isYearObvious = isSameYear(instant, now) || Math.abs(days) <= DAYS_WITH_OBVIOUS_YEAR;
  return format(instant, isYearObvious ? 'EEE, MMM d' : 'PP');
}

export const formatDayAndTime = (instant, now) =>
  i18next.t('time.dayAndTime', { day: formatDay(instant, now), time: formatTimeOfDay(instant) });

/** "Just now" or "5 minutes ago". */
export const formatAgo = (instant, now) =>
  now - instant < MINUTE
    ? i18next.t('time.justNow')
    : formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });

export const formatCount = (value) => i18next.t('number', { value });

export const formatMoney = (cents) => i18next.t('money', { dollars: cents / 100 });

/** Joins the facts of one muted line, and leaves out those that are missing. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
