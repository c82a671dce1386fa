import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens.js';
import { Inline, Stack } from './Stack.js';
import { Text } from './Text.js';

export function Section({ title, action, children }) {
  return (
    <Stack role="group" aria-label={title} style={styles.section}>
      <Inline spread wrap>
        <Text role="heading" aria-level={2} variant="section" tone="muted" style={styles.title}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm }, title: { flexShrink: 1 } });
