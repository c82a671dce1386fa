import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../lib/format.js';
import { size } from '../../theme/tokens.js';
import { useFollowCounts } from '../players/followsApi.js';
import { homeOf } from '../players/labels.js';

export function ProfileHeader({ player }) {
  const { t } = useTranslation('profile');
  const { followerCount, followingCount } = useFollowCounts(player);
  const stars = t(player.sportsmanshipCount ? 'stars' : 'noStars', {
    average: player.sportsmanshipAvg,
  });

  return (
    <Stack gap="lg">
      <Stack gap="xs" centered>
        <Avatar
          ringed
          name={player.displayName}
          photoUrl={player.photoUrl}
          size={size.avatarLarge}
        />
        <Text role="heading" aria-level={2} variant="title" centered style={styles.fitted}>
          {player.displayName}
        </Text>
        <Text variant="caption" tone="muted" centered style={styles.fitted}>
          {homeOf(player)}
        </Text>
      </Stack>
      <Inline wrap>
        <Count value={formatCount(followerCount)} label={t('followers')} />
        <Count value={formatCount(followingCount)} label={t('following')} />
        <Count value={stars} label={t('sportsmanship')} />
      </Inline>
    </Stack>
  );
}

const Count = ({ value, label }) => (
  <Stack role="group" aria-label={label} gap="none" centered style={styles.count}>
    <Text variant="number">{value}</Text>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  </Stack>
);

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '28%' },
  fitted: { maxWidth: '100%' },
});
