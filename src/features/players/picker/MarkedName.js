import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text.js';
import { useMatcher } from './useMatcher.js';

/** A name with the part that matched in colour and underlined. */
export function MarkedName({ displayName, match }) {
  const matcher = useMatcher();
  if (!match) return displayName;

  return matcher.markMatch(displayName, match.spans).map(({ text, isMatched }, index) =>
    isMatched ? (
      <Text key={index} variant="heading" tone="accent" style={styles.mark}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({ mark: { textDecorationLine: 'underline' } });
