import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Pill } from '../../components/Pill.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Caption } from '../../components/Text.js';
import { formatDay, formatDayAndTime } from '../../lib/format.js';
import { size } from '../../theme/tokens.js';
import { fromWallClock } from './calendar.js';
import { ownTimeLabel, repeatsLabel } from './labels.js';

export const OccurrenceCard = ({ occurrence, onPress }) => (
  <ScheduleCard
    entry={occurrence}
    when={formatDayAndTime(occurrence.startsAt)}
    note={ownTimeLabel(occurrence)}
    noteIcon="globe-outline"
    onPress={onPress}
  />
);

export function SeriesCard({ series, onPress }) {
  const { t } = useTranslation('schedule');
  return (
    <ScheduleCard
      entry={series}
      when={repeatsLabel(series)}
      note={t('lastDay', { day: formatDay(fromWallClock({ date: series.endDate })) })}
      noteIcon="repeat-outline"
      onPress={onPress}
    />
  );
}

function ScheduleCard({ entry: { title, court, mode }, when, note, noteIcon, onPress }) {
  const pill = <Pill label={mode} tone="accent" />;
  return (
    <Card overline={when} title={title} detail={court} aside={pill} onPress={onPress}>
      {note && (
        <Inline>
          <Icon name={noteIcon} tone="accent" size={size.iconSmall} />
          <Stack fill>
            <Caption>{note}</Caption>
          </Stack>
        </Inline>
      )}
    </Card>
  );
}
