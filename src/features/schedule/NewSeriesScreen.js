import { MODES } from '@basketball/functions/domain/modes.js';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK, toDateString } from './calendar.js';
import { SeriesForm } from './SeriesForm.js';

const SUGGESTED_WEEKS = 12;

const blankSeries = () => ({
  id: randomUUID(),
  title: '',
  court: '',
  mode: MODES.at(-1),
  weekdays: [],
  startTime: '18:00',
  timeZone: getCalendars()[0].timeZone ?? 'UTC',
  endDate: toDateString(addDays(Date.now(), SUGGESTED_WEEKS * DAYS_PER_WEEK)),
});

export function NewSeriesScreen() {
  const { t } = useTranslation('schedule');
  const [series] = useState(blankSeries);
  return <SeriesForm title={t('newSeries')} series={series} />;
}
