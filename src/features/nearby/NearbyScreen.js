import { LOCAL_RADIUS_KM } from '@basketball/functions/domain/position.js';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Pill } from '../../components/Pill.js';
import { QueryList } from '../../components/QueryList.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { Empty, QueryView } from '../../components/States.js';
import { updateProfile, useMe } from '../players/api.js';
import { homeOf } from '../players/labels.js';
import { LocationSwitch } from '../players/LocationSwitch.js';
import { useNearby } from './api.js';
import { NearbyMap } from './NearbyMap';
import { CityNotice, SetCityPrompt } from './WithoutPosition.js';

export function NearbyScreen({ navigation }) {
  const { t } = useTranslation('nearby');
  const nearby = useNearby();
  const profile = useMe();
  const open = ({ playerId }) => navigation.navigate('Profile', { playerId });

  const header = nearby.data !== undefined && (
    <QueryView query={profile}>
      {(me) =>
        nearby.data ? <Area {...nearby.data} me={me} onOpen={open} /> : <SetCityPrompt me={me} />
      }
    </QueryView>
  );
  const failure = nearby.isRefetchError && (
    <ErrorNotice error={nearby.error}>
      <Button
        kind="link"
        label={t('retry')}
        busy={nearby.isFetching}
        onPress={() => nearby.refetch()}
      />
    </ErrorNotice>
  );
  return (
    <Screen title={t('tabs.Nearby')} scroll={false} footer={failure}>
      <QueryList
        query={nearby}
        rows={nearby.data?.players ?? []}
        gap="none"
        keyExtractor={({ playerId }) => playerId}
        ListHeaderComponent={header || null}
        renderRow={(player) => <NearbyRow player={player} onPress={() => open(player)} />}
        empty={nearby.data && <Empty title={t('empty.title')} hint={t('empty.hint')} />}
      />
    </Screen>
  );
}

function Area({ centre, players, hasMore, me, onOpen }) {
  const { t } = useTranslation('nearby');
  const share = (position) => updateProfile({ shareLocation: true, position });
  const title = t(`${centre ? 'around' : 'inCity'}.${hasMore ? 'some' : 'all'}`, {
    km: LOCAL_RADIUS_KM,
    shown: players.length,
  });
  return (
    <Stack gap="sm">
      {centre ? (
        <NearbyMap centre={centre} players={players} onOpen={onOpen} />
      ) : (
        <CityNotice me={me} />
      )}
      {centre && !me.shareLocation && <LocationSwitch value={false} onChange={share} />}
      <Section title={title} />
    </Stack>
  );
}

function NearbyRow({ player, onPress }) {
  const { t } = useTranslation('nearby');
  const { displayName, photoUrl, km } = player;
  return (
    <Row
      left={<Avatar name={displayName} photoUrl={photoUrl} />}
      title={displayName}
      detail={homeOf(player)}
      aside={
        km !== undefined && (
          <Pill
            tone="accent"
            label={t(km < 1 ? 'underOneKm' : 'distance', { km: Math.round(km) })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
