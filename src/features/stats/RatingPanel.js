import { GAMES_TO_RANK } from '@basketball/functions/domain/board.js';
import { START_RATING, gamesPlayed } from '@basketball/functions/domain/elo.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Empty } from '../../components/States.js';
import { Caption, Text } from '../../components/Text.js';
import { useIsCramped } from '../../components/TextRoom.js';
import { joinFacts } from '../../lib/format.js';
import { useRank } from '../rankings/api.js';
import { topPercent } from './labels.js';
import { isPlayed } from './modes.js';

/** A mode's rating and rank, over the chart in `children` once there is a game to draw. */
export function RatingPanel({ modeRating, children }) {
  const { t } = useTranslation('stats');
  const isCramped = useIsCramped();
  const { mode, rating } = modeRating;
  if (!isPlayed(modeRating)) {
    return (
      <Card>
        <Empty
          icon="analytics-outline"
          title={t('empty.title', { mode })}
          hint={t('empty.hint', { rating: START_RATING })}
        />
      </Card>
    );
  }
  const gamesLeft = GAMES_TO_RANK - gamesPlayed(modeRating);
  return (
    <Card>
      <Inline spread wrap>
        <Stack gap="none">
          <Caption>{t('modeRating', { mode })}</Caption>
          <Text variant="score">{rating}</Text>
        </Stack>
        <Stack gap="none" style={isCramped ? styles.rankBelow : styles.rankBeside}>
          {gamesLeft > 0 ? <Unranked gamesLeft={gamesLeft} /> : <Rank modeRating={modeRating} />}
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}

function Unranked({ gamesLeft }) {
  const { t } = useTranslation('stats');
  return (
    <>
      <Text variant="heading">{t('rank.unranked')}</Text>
      <Caption>{t('rank.gamesLeft', { count: gamesLeft })}</Caption>
    </>
  );
}

function Rank({ modeRating }) {
  const { t } = useTranslation('stats');
  const { data: place, isError, isFetching, refetch } = useRank(modeRating);
  if (!place && isError) {
    return (
      <Button kind="link" label={t('rank.retry')} busy={isFetching} onPress={() => refetch()} />
    );
  }
  const percent = place?.rank ? topPercent(place) : null;
  return (
    <>
      <Caption>{t('rank.title')}</Caption>
      <Text variant="figure" tone="accent">
        {percent ? t('rank.place', place) : t('noValue')}
      </Text>
      {percent && (
        <Caption>
          {joinFacts(t('rank.of', place), percent < 100 && t('rank.top', { percent }))}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rankBelow: { width: '100%' },
  rankBeside: { flexShrink: 1, alignItems: 'flex-end' },
});
