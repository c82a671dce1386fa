import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Pill } from '../../components/Pill.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Unanswered } from '../../components/States.js';
import { Caption, Text } from '../../components/Text.js';
import { useMyId } from '../../lib/session.js';
import { useAllModes } from './api.js';
import { winLoss } from './labels.js';
import { LastTen } from './LastTen.js';
import { isPlayed, latestOf } from './modes.js';

/** Your own ratings, led by the mode that moved last. */
export function RatingCard() {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const playerId = useMyId();
  const query = useAllModes(playerId);
  if (!query.data) {
    return (
      <Card>
        <Unanswered query={query} />
      </Card>
    );
  }

  const latest = latestOf(query.data);
  const { mode, rating, stats } = latest;
  const others = query.data.filter((other) => other !== latest && isPlayed(other));
  const standings = [latest, ...others].map((replace) => t('standing', { replace })).join('. ');
  return (
    <Card
      label={t('card.spoken', { standings })}
      onPress={() => navigation.navigate('Stats', { playerId, mode })}
    >
      <Stack gap="none">
        <Inline spread wrap>
          <Caption>{t('card.title', { mode })}</Caption>
          <Pill label={t('title')} icon="chevron-forward" />
        </Inline>
        <Inline gap="md" wrap>
          <Text variant="score" tone="accent">
            {rating}
          </Text>
          <Text variant="number">{winLoss(latest)}</Text>
        </Inline>
      </Stack>
      {stats?.streak && <LastTen results={stats.lastTen} />}
      {others.length > 0 && (
        <Inline gap="lg" wrap>
          {others.map((other) => (
            <Inline key={other.mode}>
              <Text variant="label" tone="muted">
                {other.mode}
              </Text>
              <Text variant="number">{other.rating}</Text>
              <Caption>{winLoss(other)}</Caption>
            </Inline>
          ))}
        </Inline>
      )}
    </Card>
  );
}
