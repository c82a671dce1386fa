import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { LinkRow, Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { QueryView } from '../../components/States.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { showError } from '../../lib/toast.js';
import { signOut } from '../auth/api.js';
import { updateProfile, useMe } from '../players/api.js';
import { LocationSwitch } from '../players/LocationSwitch.js';
import { useProStatus } from '../pro/api.js';
import { openHostPortal } from '../tournaments/api.js';
import { useNotificationSetting } from './api.js';
import { DeleteAccountSheet } from './DeleteAccountSheet.js';

const sharePosition = (position) => updateProfile({ shareLocation: Boolean(position), position });

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const { isPro } = useProStatus();
  const [notifications, setNotifications] = useNotificationSetting();
  const [leaver, setLeaver] = useState(null);

  return (
    <Screen title={t('title')}>
      <Section title={t('privacy')}>
        <QueryView query={me}>
          {({ shareLocation }) => <LocationSwitch value={shareLocation} onChange={sharePosition} />}
        </QueryView>
        <QueryView query={notifications}>
          {(isOn) => (
            <SwitchRow
              title={t('notifications')}
              detail={t('notificationsWhy')}
              value={isOn}
              onChange={setNotifications}
            />
          )}
        </QueryView>
        <LinkRow title={t('blocked.title')} onPress={() => navigation.navigate('BlockedPlayers')} />
      </Section>
      <Section title={t('account')}>
        <LinkRow
          icon="sparkles-outline"
          title={t('subscription')}
          detail={isPro && t('pro:thanks')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <LinkRow
          icon="trophy-outline"
          title={t('host')}
          onPress={() => openHostPortal().catch(showError)}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('deletion.title')}
          disabled={!me.data}
          onPress={() => setLeaver(me.data)}
        />
      </Section>
      <Button label={t('signOut')} onPress={signOut} />
      {leaver && <DeleteAccountSheet me={leaver} onClose={() => setLeaver(null)} />}
    </Screen>
  );
}
