import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../theme/tokens.js';
import { IconButton } from './Button.js';
import { Inline, Stack } from './Stack.js';
import { Text } from './Text.js';

/** A pushed screen's title is centred after Back. A first screen's is large, at the left. */
export function Header({ title, subtitle, right, onBack }) {
  const { t } = useTranslation();
  const centered = Boolean(onBack);
  return (
    <Inline style={centered ? styles.pushed : styles.first}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <Stack gap="none" fill>
        <Text
          role="heading"
          variant={centered ? 'heading' : 'display'}
          centered={centered}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant={centered ? 'caption' : 'body'} tone="muted" centered={centered}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Inline gap="none" style={styles.right}>
        {right}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pushed: { padding: space.xs },
  first: { padding: space.lg, paddingBottom: space.sm },
  right: { minWidth: size.target, minHeight: size.target },
});
