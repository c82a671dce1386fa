import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { FigureRow } from '../../components/Figure.js';
import { Stack } from '../../components/Stack.js';
import { Caption, Text } from '../../components/Text.js';
import { formatCount } from '../../lib/format.js';
import { size } from '../../theme/tokens.js';
import { useFollowCounts } from '../players/followsApi.js';
import { homeOf } from '../players/labels.js';

export function ProfileHeader({ player }) {
  const { t } = useTranslation('profile');
  const { followerCount, followingCount } = useFollowCounts(player);
  const stars = t(player.sportsmanshipCount ? 'stars' : 'noValue', {
    average: player.sportsmanshipAvg,
  });
  // With no signal, the device may know no more of a player than their listing.
  const count = (value) => ('followerCount' in player ? formatCount(value) : t('noValue'));

  return (
    <Stack gap="lg">
      <Stack gap="xs" centered>
        <Avatar
          ringed
          name={player.displayName}
          photoUrl={player.photoUrl}
          size={size.avatarLarge}
        />
        <Text role="heading" aria-level={2} variant="title" centered>
          {player.displayName}
        </Text>
        <Caption centered>{homeOf(player)}</Caption>
      </Stack>
      <FigureRow
        centered
        figures={[
          { value: count(followerCount), label: t('followers') },
          { value: count(followingCount), label: t('following') },
          { value: stars, label: t('sportsmanship') },
        ]}
      />
    </Stack>
  );
}
