import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens.js';
import { IconButton } from './Button.js';
import { Inline, Stack } from './Stack.js';
import { Text } from './Text.js';
import { useIsCramped } from './TextRoom.js';

/**
 * A pushed screen's title is centred after Back. A first screen's is large, at the left. When
 * cramped, the subtitle runs under the buttons as well.
 */
export function Header({ title, subtitle, right, onBack }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const centered = Boolean(onBack);
  const secondLine = Boolean(subtitle) && (
    <Text variant={centered ? 'caption' : 'body'} tone="muted" centered={centered}>
      {subtitle}
    </Text>
  );
  return (
    <View style={centered ? styles.pushed : styles.first}>
      <Inline>
        {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
        <Stack gap="none" fill style={centered && styles.pushedWords}>
          <Text
            role="heading"
            variant={centered ? 'heading' : 'display'}
            centered={centered}
            // Only a pushed screen's title can be something a player typed.
            numberOfLines={centered ? 2 : undefined}
          >
            {title}
          </Text>
          {!isCramped && secondLine}
        </Stack>
        <Inline gap="none" style={styles.right}>
          {right}
        </Inline>
      </Inline>
      {isCramped && <View style={centered && styles.pushedLine}>{secondLine}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pushed: { padding: space.xs },
  pushedWords: { paddingVertical: space.xs },
  pushedLine: { paddingHorizontal: space.md },
  first: { padding: space.lg, paddingBottom: space.sm },
  right: { minWidth: size.target, minHeight: size.target },
});
