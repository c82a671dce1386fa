import { CHART_PAGES } from '@basketball/functions/domain/history.js';
import { DAY } from '@basketball/functions/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Empty, QueryView } from '../../components/States.js';
import { usePlayer } from '../players/api.js';
import { ByMode } from './ByMode.js';
import { RatingHistory } from './chart/RatingHistory.js';
import { HistoryLink } from './HistoryLink.js';
import { RatingPanel } from './RatingPanel.js';
import { Records } from './Records.js';
import { Form, Results, Scoring } from './Totals.js';

const RANGE_DAYS = { week: 7, month: 30, quarter: 91, year: 365, all: Infinity };

export function StatsScreen({ route }) {
  const { t } = useTranslation('stats');
  const { playerId, mode } = route.params;
  const player = usePlayer(playerId);
  const gone = <Empty icon="person-outline" title={t('gone')} />;
  return (
    <Screen title={t('title')} subtitle={player.data?.displayName}>
      <QueryView query={player} empty={gone}>
        {() => <Stats playerId={playerId} firstMode={mode} />}
      </QueryView>
    </Screen>
  );
}

function Stats({ playerId, firstMode }) {
  const { t } = useTranslation('stats');
  const [openedAt] = useState(Date.now);
  const [range, setRange] = useState('all');
  const ranges = Object.keys(RANGE_DAYS).map((value) => ({ value, label: t(`range.${value}`) }));
  return (
    <ByMode playerId={playerId} firstMode={firstMode}>
      {(modeRating) => (
        <>
          <RatingPanel modeRating={modeRating}>
            <Segments label={t('range.label')} options={ranges} value={range} onChange={setRange} />
            <RatingHistory
              modeRating={modeRating}
              pages={CHART_PAGES.stats}
              since={openedAt - RANGE_DAYS[range] * DAY}
            />
          </RatingPanel>
          {modeRating.stats?.streak && (
            <>
              <Results modeRating={modeRating} />
              <Form stats={modeRating.stats} />
              <Scoring modeRating={modeRating} />
              <Records stats={modeRating.stats} />
            </>
          )}
          <HistoryLink playerId={playerId} mode={modeRating.mode} />
        </>
      )}
    </ByMode>
  );
}
