import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Empty } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { space } from '../../theme/tokens.js';
import { useHostedSeries } from './api.js';
import { SeriesCard } from './ScheduleCards.js';
import { SeriesMenu } from './SeriesMenu.js';
import { WeekView } from './WeekView.js';

const VIEWS = ['week', 'series'];

export function WeeklyGamesScreen({ navigation }) {
  const { t } = useTranslation('schedule');
  const [view, setView] = useState('week');
  const [menu, setMenu] = useState(null);
  const create = () => navigation.navigate('NewSeries');

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button kind="primary" label={t('newSeries')} onPress={create} />}
    >
      <View style={styles.views}>
        <Segments
          label={t('title')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'week' ? (
        <WeekView onChoose={(occurrence) => setMenu({ ...occurrence, occurrence })} />
      ) : (
        <SeriesView onChoose={({ id, title }) => setMenu({ seriesId: id, title })} />
      )}
      {menu && <SeriesMenu {...menu} onClose={() => setMenu(null)} />}
    </Screen>
  );
}

function SeriesView({ onChoose }) {
  const { t } = useTranslation('schedule');
  return (
    <QueryList
      query={useHostedSeries(useMyId())}
      renderRow={(series) => <SeriesCard series={series} onPress={() => onChoose(series)} />}
      empty={<Empty icon="repeat-outline" title={t('noSeries')} hint={t('emptyHint')} />}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg },
  list: { marginTop: space.sm },
});
