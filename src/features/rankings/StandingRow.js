import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentFill } from '../../components/AccentFill.js';
import { AsideFigure } from '../../components/Figure.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { colors, radius, size, space } from '../../theme/tokens.js';

const PODIUM_PLACES = 3;

/** A player's rank, name, rating and record. Your own is lit. Other props are Row's. */
export function StandingRow({ standing, style, ...props }) {
  const { t } = useTranslation('rankings');
  const isMine = standing.playerId === useMyId();
  return (
    <Row
      aria-label={t('row', standing)}
      left={<RankBadge rank={standing.rank} />}
      title={standing.displayName}
      aside={<AsideFigure tone="accent" value={standing.rating} label={t('record', standing)} />}
      style={[styles.row, isMine && styles.mine, style]}
      {...props}
    />
  );
}

function RankBadge({ rank }) {
  const { t } = useTranslation('rankings');
  const isOnPodium = rank !== null && rank <= PODIUM_PLACES;
  return (
    <View style={styles.badge}>
      {isOnPodium && <AccentFill borderRadius={radius.round} />}
      <Text variant="number" tone={isOnPodium ? 'onAccent' : 'text'}>
        {rank === null ? t('noRank') : formatCount(rank)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: size.hairline,
    borderColor: colors.none,
    backgroundColor: colors.glass,
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  badge: {
    minWidth: space.xxl,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
