import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { colors, size, space } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Inline } from './Stack.js';
import { Text } from './Text.js';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Inline role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="warning" size={size.iconSmall} />
      <Text variant="label" tone="warning">
        {t('offline.banner')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.glass },
});
