import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Empty, QueryView } from '../../components/States.js';
import { useMyId } from '../../lib/session.js';
import { PlayerHighlights } from '../highlights/PlayerHighlights.js';
import { useLivePlayer } from '../players/api.js';
import { HostedSeries } from '../schedule/HostedSeries.js';
import { StatsSummary } from '../stats/StatsSummary.js';
import { BlockButton, OwnActions, VisitorActions } from './ProfileActions.js';
import { ProfileHeader } from './ProfileHeader.js';

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation('profile');
  const { playerId } = route.params;
  const query = useLivePlayer(playerId);
  const isMine = playerId === useMyId();

  const headerRight = isMine ? (
    <IconButton
      icon="settings-outline"
      label={t('settings:title')}
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    query.data && <BlockButton player={query.data} />
  );

  return (
    <Screen title={t('title')} headerRight={headerRight}>
      <QueryView
        query={query}
        empty={<Empty icon="person-outline" title={t('players:deleted')} hint={t('gone')} />}
      >
        {(player) => (
          <>
            <ProfileHeader player={player} />
            {isMine ? <OwnActions /> : <VisitorActions playerId={playerId} />}
            <StatsSummary playerId={playerId} />
            <PlayerHighlights playerId={playerId} />
            <HostedSeries playerId={playerId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
