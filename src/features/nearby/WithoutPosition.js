import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Stack } from '../../components/Stack.js';
import { Empty } from '../../components/States.js';
import { homeOf } from '../players/labels.js';
import { LocateButton } from '../players/LocateButton.js';
import { fallBackOnCity } from './api.js';

export function SetCityPrompt({ me }) {
  const { t } = useTranslation('nearby');
  return (
    <Stack>
      <Empty icon="location-outline" title={t('noPosition.title')} hint={t('noPosition.hint')} />
      <Button kind="primary" label={t('useCity', { home: homeOf(me) })} onPress={fallBackOnCity} />
      <LocateButton label={t('locate')} />
      <ChangeCityButton />
    </Stack>
  );
}

export function CityNotice({ me }) {
  const { t } = useTranslation('nearby');
  return (
    <Notice message={t('showingCity', { home: homeOf(me) })}>
      <LocateButton kind="link" label={t('locate')} />
      <ChangeCityButton />
    </Notice>
  );
}

function ChangeCityButton() {
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const changeCity = () => {
    fallBackOnCity();
    navigation.navigate('EditProfile');
  };
  return <Button kind="link" label={t('changeCity')} onPress={changeCity} />;
}
