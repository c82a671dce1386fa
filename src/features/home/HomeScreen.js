import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { useMe } from '../players/api.js';
import { nameOf } from '../players/labels.js';
import { AdSlot } from '../pro/AdSlot.js';
import { QuoteTicker } from './QuoteTicker.js';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { data: me } = useMe();
  return (
    <Screen title={t('greeting')} subtitle={nameOf(me)}>
      <QuoteTicker />
      <AdSlot />
    </Screen>
  );
}
