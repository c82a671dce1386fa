import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Section } from '../../components/Section.js';
import { QueryView } from '../../components/States.js';
import { useUpcomingOccurrences } from './api.js';
import { OccurrenceCard } from './ScheduleCards.js';

export function UpcomingGames() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const invitation = (
    <Card
      title={t('upcoming.none')}
      detail={t('upcoming.invitation')}
      right={<Icon name="add-circle-outline" tone="accent" />}
      onPress={() => navigation.navigate('NewSeries')}
    />
  );
  return (
    <Section title={t('upcoming.title')}>
      <QueryView query={useUpcomingOccurrences()} empty={invitation}>
        {(occurrences) =>
          occurrences.map((occurrence) => (
            <OccurrenceCard
              key={occurrence.id}
              occurrence={occurrence}
              onPress={() => navigation.navigate('Schedule')}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
