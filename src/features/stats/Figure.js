import { StyleSheet } from 'react-native';
import { Inline, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';

/** A number over its name. */
export function Figure({ label, value, tone, details = [] }) {
  return (
    <Stack role="group" aria-label={label} gap="none" style={styles.figure}>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption">
          {detail}
        </Text>
      ))}
    </Stack>
  );
}

/** Figures two to a row, or one where the text is too large for that. */
export const Figures = (props) => <Inline gap="md" wrap style={styles.figures} {...props} />;

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { minWidth: '45%', maxWidth: '100%' },
});
