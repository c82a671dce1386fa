import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { Empty, Unanswered } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { useSeries } from './api.js';
import { SeriesForm } from './SeriesForm.js';

export function EditSeriesScreen({ route }) {
  const { t } = useTranslation('schedule');
  const query = useSeries(route.params.seriesId);
  const isMine = query.data?.hostId === useMyId();

  if (isMine)
    return <SeriesForm title={t('editSeries')} subtitle={t('fromNowOn')} series={query.data} />;
  return (
    <Screen title={t('editSeries')}>
      {query.data === undefined ? (
        <Unanswered query={query} />
      ) : (
        <Empty icon="calendar-outline" title={t('notYours')} />
      )}
    </Screen>
  );
}
