import { GAMES_TO_RANK } from '@basketball/functions/domain/board.js';
import { gamesPlayed } from '@basketball/functions/domain/elo.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, glow, size, space } from '../../theme/tokens.js';
import { StandingRow } from './StandingRow.js';

/** Your own row, under the board. Until you are ranked, it counts the games that are left. */
export function PinnedRow({ me, onShowNeighbours, onLogGame }) {
  const { t } = useTranslation('rankings');
  const isRanked = me.rank !== null;
  const next = isRanked
    ? t('pinned.showNeighbours')
    : t('pinned.gamesLeft', { count: GAMES_TO_RANK - gamesPlayed(me) });
  return (
    <View style={styles.dock}>
      <StandingRow
        standing={me}
        title={t('players:you')}
        detail={next}
        aria-label={t(isRanked ? 'pinned.ranked' : 'pinned.unranked', { ...me, next })}
        onPress={isRanked ? onShowNeighbours : onLogGame}
        style={glow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
});
