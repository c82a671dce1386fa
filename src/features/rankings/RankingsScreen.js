import { SCOPES } from '@basketball/functions/domain/board.js';
import { START_RATING } from '@basketball/functions/domain/elo.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen.js';
import { ModeSegments, Segments } from '../../components/Segments.js';
import { Stack } from '../../components/Stack.js';
import { space } from '../../theme/tokens.js';
import { useMe } from '../players/api.js';
import { useFilters } from './api.js';
import { Board } from './Board.js';

export function RankingsScreen() {
  const { t } = useTranslation('rankings');
  const filters = useFilters();
  // Listened to here, so that the listener outlasts each board.
  const { data: me } = useMe();
  const myRating = me ? (me.ratings?.[filters.mode] ?? START_RATING) : undefined;
  return (
    <Screen title={t('tabs.Rankings')} scroll={false}>
      <Stack gap="xs" style={styles.filters}>
        <ModeSegments value={filters.mode} onChange={(mode) => useFilters.setState({ mode })} />
        <Segments
          label={t('scope')}
          options={SCOPES.map((scope) => ({ value: scope, label: t(`scopes.${scope}`) }))}
          value={filters.scope}
          onChange={(scope) => useFilters.setState({ scope })}
        />
      </Stack>
      <Board key={`${filters.mode} ${filters.scope}`} filters={filters} myRating={myRating} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.lg } });
