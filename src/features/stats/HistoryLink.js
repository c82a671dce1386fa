import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/Row.js';

/** Opens a player's games, in every mode unless one is given. */
export function HistoryLink(params) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="time-outline"
      title={t('history')}
      onPress={() => navigation.navigate('GameHistory', params)}
    />
  );
}
