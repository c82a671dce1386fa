import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Empty } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useNow } from '../../hooks/useNow.js';
import { space } from '../../theme/tokens.js';
import { useOccurrences } from './api.js';
import { DAYS_PER_WEEK } from './calendar.js';
import { DayChips } from './DayChips.js';
import { OccurrenceCard } from './ScheduleCards.js';

/** Seven days at a time. They start today, so the next game of every series is on the first view. */
export function WeekView({ onChoose }) {
  const { t } = useTranslation('schedule');
  const [weeksAhead, setWeeksAhead] = useState(0);
  const firstDay = addDays(useNow(), weeksAhead * DAYS_PER_WEEK);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, day) =>
    startOfDay(addDays(firstDay, day)),
  );
  const [from, to] = [days[0], days.at(-1)].map((day) => format(day, 'MMM d'));

  return (
    <>
      <Inline style={styles.pager}>
        <IconButton
          icon="chevron-back"
          tone="accent"
          label={t('week.earlier')}
          onPress={() => setWeeksAhead(weeksAhead - 1)}
        />
        <Stack fill>
          <Text role="heading" aria-level={2} variant="heading" centered>
            {t('week.range', { from, to })}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-forward"
          tone="accent"
          label={t('week.later')}
          onPress={() => setWeeksAhead(weeksAhead + 1)}
        />
      </Inline>
      <Week key={from} days={days} onChoose={onChoose} />
    </>
  );
}

function Week({ days, onChoose }) {
  const { t } = useTranslation('schedule');
  const [onlyDay, setOnlyDay] = useState(null);
  const week = useOccurrences(days[0].getTime(), startOfDay(addDays(days.at(-1), 1)).getTime());
  const gamesOn = (day) => week.data?.filter(({ startsAt }) => isSameDay(startsAt, day)) ?? [];
  const isOnlyDay = (day) => onlyDay !== null && isSameDay(day, onlyDay);

  return (
    <QueryList
      query={week}
      rows={onlyDay ? gamesOn(onlyDay) : week.data}
      renderRow={(game) => <OccurrenceCard occurrence={game} onPress={() => onChoose(game)} />}
      ListHeaderComponent={
        <DayChips
          label={t('week.onlyDay')}
          days={days}
          isChecked={isOnlyDay}
          onPress={(day) => setOnlyDay(isOnlyDay(day) ? null : day)}
          renderNote={(day) => (
            <Text variant="label" tone={gamesOn(day).length > 0 ? 'accent' : 'muted'}>
              {format(day, 'd')}
            </Text>
          )}
        />
      }
      empty={
        <Empty
          icon="calendar-outline"
          title={t(onlyDay ? 'week.emptyDay' : 'week.empty')}
          hint={t('emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: space.xs, paddingTop: space.sm } });
