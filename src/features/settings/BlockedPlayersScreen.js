import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Empty } from '../../components/States.js';
import { useBlock, useBlockedPlayers } from '../players/blocksApi.js';
import { PlayerRow } from '../players/PlayerRow.js';

export function BlockedPlayersScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('blocked.title')} scroll={false}>
      <QueryList
        query={useBlockedPlayers()}
        gap="none"
        renderRow={({ blockedId }) => <BlockedRow playerId={blockedId} />}
        empty={<Empty icon="happy-outline" title={t('blocked.none')} hint={t('blocked.how')} />}
      />
    </Screen>
  );
}

function BlockedRow({ playerId }) {
  const { t } = useTranslation('profile');
  const { setBlocked, isSaving } = useBlock(playerId);
  const unblock = (
    <Button kind="link" label={t('unblock')} busy={isSaving} onPress={() => setBlocked(false)} />
  );
  return <PlayerRow playerId={playerId} aside={unblock} />;
}
