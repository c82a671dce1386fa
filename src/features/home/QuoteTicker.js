import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsMotionWanted } from '../../hooks/useIsMotionWanted.js';
import { colors, radius, size, space } from '../../theme/tokens.js';

const SHOWN_FOR_MS = 8000;

export function QuoteTicker() {
  const { t } = useTranslation('home');
  const quotes = t('quotes', { returnObjects: true });
  const [turn, setTurn] = useState(() => new Date().getDate());
  const [isFocused, isMotionWanted] = [useIsFocused(), useIsMotionWanted()];

  useEffect(() => {
    if (!isFocused || !isMotionWanted) return;
    const timer = setTimeout(() => setTurn(turn + 1), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [turn, isFocused, isMotionWanted]);

  return (
    <Touchable
      accessibilityHint={t('nextQuote')}
      onPress={() => setTurn(turn + 1)}
      style={styles.ticker}
    >
      <Icon name="flame-outline" tone="accent" size={size.iconSmall} />
      <Text variant="caption" style={styles.quote}>
        {quotes[turn % quotes.length]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ticker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentWash,
  },
  quote: { flex: 1 },
});
