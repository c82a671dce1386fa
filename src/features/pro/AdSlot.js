import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Pill } from '../../components/Pill.js';
import { Section } from '../../components/Section.js';
import { useProStatus } from './api.js';

export function AdSlot() {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  if (useProStatus().isPro !== false) return null;

  return (
    <Section title={t('ad.label')}>
      <Card
        title={t('ad.title')}
        detail={t('ad.detail')}
        aside={<Pill label={t('ad.action')} tone="accent" />}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Section>
  );
}
