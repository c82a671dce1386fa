import { ENTRY_TYPES, STATUSES } from '@basketball/functions/domain/tournaments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Stack } from '../../components/Stack.js';
import { Empty } from '../../components/States.js';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn.js';
import { showError } from '../../lib/toast.js';
import { space } from '../../theme/tokens.js';
import { openHostPortal, useTournaments } from './api.js';
import { TournamentCard } from './TournamentCard.js';

const FILTERS = { entryType: ['all', ...ENTRY_TYPES], shelf: [...STATUSES, 'mine'] };

export function TournamentsScreen({ navigation }) {
  const { t } = useTranslation('tournaments');
  const [filters, setFilters] = useState({ shelf: 'Open', entryType: 'all' });
  const query = useTournaments(filters);
  useRefetchOnReturn(query);

  return (
    <Screen title={t('title')} scroll={false}>
      <Stack gap="xs" style={styles.filters}>
        {Object.entries(FILTERS).map(([name, values]) => (
          <Segments
            key={name}
            boxed={name === 'entryType'}
            label={t(`filters.${name}`)}
            options={values.map((value) => ({ value, label: t(`labels.${value}`) }))}
            value={filters[name]}
            onChange={(value) => setFilters({ ...filters, [name]: value })}
          />
        ))}
      </Stack>
      <QueryList
        query={query}
        renderRow={(tournament) => (
          <TournamentCard
            tournament={tournament}
            onPress={() => navigation.navigate('Tournament', { tournamentId: tournament.id })}
          />
        )}
        empty={
          <Empty icon="trophy-outline" title={t('none.title')} hint={t('none.hint')}>
            <Button
              kind="link"
              label={t('none.action')}
              onPress={() => openHostPortal().catch(showError)}
            />
          </Empty>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: space.lg, marginBottom: space.sm },
});
