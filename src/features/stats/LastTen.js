import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { colors, radius, size, space } from '../../theme/tokens.js';
import { resultTone } from './labels.js';

/** Recent results as letters, with the latest last. */
export function LastTen({ results }) {
  const { t } = useTranslation('stats');
  const spoken = results.map((won) => t(won ? 'lastTen.won' : 'lastTen.lost')).join(', ');
  return (
    <Inline
      accessible
      role="img"
      aria-label={t('lastTen.spoken', { results: spoken })}
      gap="xs"
      wrap
    >
      {results.map((won, index) => (
        <Text key={index} variant="tab" tone={resultTone(won)} centered style={styles.result}>
          {t(won ? 'lastTen.win' : 'lastTen.loss')}
        </Text>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    flexBasis: size.iconSmall,
    maxWidth: size.iconLarge,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.graphite,
  },
});
