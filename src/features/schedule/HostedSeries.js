import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Section } from '../../components/Section.js';
import { QueryView } from '../../components/States.js';
import { useHostedSeries } from './api.js';
import { SeriesCard } from './ScheduleCards.js';

/** A profile's section of the weekly games that its player hosts, if there are any. */
export function HostedSeries({ playerId }) {
  const { t } = useTranslation('schedule');
  const hosted = useHostedSeries(playerId);
  if (hosted.data?.length === 0) return null;

  // A full list holds its last row back, so that "Show more" always has one to show.
  const shown = (all) => (hosted.hasNextPage ? all.slice(0, -1) : all);
  return (
    <Section title={t('hosted')}>
      <QueryView query={hosted}>
        {(all) => shown(all).map((series) => <SeriesCard key={series.id} series={series} />)}
      </QueryView>
      {hosted.hasNextPage && (
        <Button
          kind="link"
          label={t('showMore')}
          busy={hosted.isFetchingNextPage}
          onPress={() => hosted.fetchNextPage()}
        />
      )}
    </Section>
  );
}
