import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Touchable } from '../../components/Touchable.js';
import { useMyId } from '../../lib/session.js';
import { OpenGames } from '../games/OpenGames.js';
import { useMe } from '../players/api.js';
import { nameOf } from '../players/labels.js';
import { AdSlot } from '../pro/AdSlot.js';
import { UpcomingGames } from '../schedule/UpcomingGames.js';
import { RatingCard } from '../stats/RatingCard.js';
import { QuoteTicker } from './QuoteTicker.js';
import { Shortcuts } from './Shortcuts.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const playerId = useMyId();
  const { data: me } = useMe();

  return (
    <Screen
      title={t('greeting')}
      subtitle={nameOf(me)}
      headerRight={
        <Touchable
          label={t('profile')}
          onPress={() => navigation.navigate('Profile', { playerId })}
        >
          <Avatar ringed name={me?.displayName} photoUrl={me?.photoUrl} />
        </Touchable>
      }
      footer={
        <Button
          kind="primary"
          icon="add"
          label={t('logGame')}
          onPress={() => navigation.navigate('LogGame')}
        />
      }
    >
      <QuoteTicker />
      <RatingCard />
      <Shortcuts />
      <OpenGames />
      <UpcomingGames />
      <AdSlot />
    </Screen>
  );
}
