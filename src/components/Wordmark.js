import { useTranslation } from 'react-i18next';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Stack centered>
      <Text role="heading" variant="wordmark" centered>
        {t('wordmark.lead')}
        {'\n'}
        <Text variant="wordmark" tone="accent">
          {t('wordmark.accent')}
        </Text>
      </Text>
      <Text variant="tagline" tone="muted" centered>
        {t('wordmark.tagline')}
      </Text>
    </Stack>
  );
}
