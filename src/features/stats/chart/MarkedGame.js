import { isWin } from '@basketball/functions/domain/history.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button.js';
import { Inline } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatDay, joinFacts } from '../../../lib/format.js';
import { colors, radius, space } from '../../../theme/tokens.js';
import { signed } from '../../games/labels.js';
import { resultTone } from '../labels.js';

/** The game under the chart's marker. The arrows reach games too close together for a finger. */
export function MarkedGame({ result, onEarlier, onLater }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const { gameId, playedAt, rating, gain } = result;
  const won = isWin(result);
  return (
    <Inline gap="none" style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('chart.earlier')}
        disabled={!onEarlier}
        onPress={onEarlier}
      />
      <Touchable onPress={() => navigation.navigate('Game', { gameId })} style={styles.game}>
        <Inline wrap style={styles.numbers}>
          <Text variant="number">{rating}</Text>
          <Text variant="number" tone={resultTone(won)}>
            {signed(gain, won)}
          </Text>
        </Inline>
        <Text variant="caption" tone="accent" centered>
          {joinFacts(
            t(won ? 'chart.won' : 'chart.lost', { score: t('score', { replace: result }) }),
            formatDay(playedAt),
          )}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('chart.later')}
        disabled={!onLater}
        onPress={onLater}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.field, backgroundColor: colors.glass },
  game: { flex: 1, paddingVertical: space.sm },
  numbers: { justifyContent: 'center' },
});
