import { LOCAL_RADIUS_KM } from '@basketball/functions/domain/position.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { space } from '../../theme/tokens.js';
import { LocateButton } from '../players/LocateButton.js';
import { LastUpdated } from './LastUpdated.js';

/** Says who is on a board and how fresh it is. */
export function BoardHeading({ board, scope }) {
  const { t } = useTranslation('rankings');
  const { centre, region } = board.data;
  const area = centre ? t('withinRadius', { km: LOCAL_RADIUS_KM }) : (region ?? t('worldwide'));
  return (
    <Stack gap="none" style={styles.heading}>
      <Inline>
        <Stack gap="none" fill>
          <Text role="heading" aria-level={2} variant="section">
            {area}
          </Text>
          <LastUpdated query={board} />
        </Stack>
        <IconButton
          icon="refresh"
          tone="accent"
          label={t('refresh')}
          disabled={board.fetchStatus !== 'idle'}
          onPress={() => board.refetch()}
        />
      </Inline>
      {scope === 'local' && !centre && (
        <LocateButton kind="link" label={t('locate')} style={styles.locate} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.xs },
  locate: { alignSelf: 'flex-start', maxWidth: '100%' },
});
