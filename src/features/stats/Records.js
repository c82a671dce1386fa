import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { formatDay } from '../../lib/format.js';

const ICONS = {
  peak: 'trending-up-outline',
  bestWin: 'trophy-outline',
  biggestWin: 'basketball-outline',
  longestWinStreak: 'flame-outline',
  longestLossStreak: 'snow-outline',
};

/** A player's bests in one mode. Each opens the game that set it. */
export function Records({ stats }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const held = Object.keys(ICONS).filter((name) => stats[name]);
  return (
    <Section title={t('records.title')}>
      <Stack gap="none">
        {held.map((name) => (
          <LinkRow
            key={name}
            icon={ICONS[name]}
            title={t(`records.${name}.title`)}
            detail={t(`records.${name}.detail`, { day: formatDay(stats[name].playedAt) })}
            onPress={() => navigation.navigate('Game', { gameId: stats[name].gameId })}
            aside={<Text variant="number">{stats[name].value}</Text>}
          />
        ))}
      </Stack>
    </Section>
  );
}
