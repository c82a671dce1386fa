import { CHART_PAGES } from '@basketball/functions/domain/history.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { ByMode } from './ByMode.js';
import { RatingHistory } from './chart/RatingHistory.js';
import { HeadToHead } from './HeadToHead.js';
import { HistoryLink } from './HistoryLink.js';
import { RatingPanel } from './RatingPanel.js';

/** Everything that a profile shows of ratings. */
export function StatsSummary({ playerId }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('ratings')}>
        <ByMode playerId={playerId}>
          {(modeRating) => (
            <>
              <RatingPanel modeRating={modeRating}>
                <RatingHistory modeRating={modeRating} pages={CHART_PAGES.profile} />
              </RatingPanel>
              <Stack gap="none">
                <LinkRow
                  icon="stats-chart-outline"
                  title={t('open')}
                  onPress={() => navigation.navigate('Stats', { playerId, mode: modeRating.mode })}
                />
                <HistoryLink playerId={playerId} />
              </Stack>
            </>
          )}
        </ByMode>
      </Section>
      <HeadToHead playerId={playerId} />
    </>
  );
}
