import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text.js';
import { useNow } from '../../hooks/useNow.js';
import { formatAgo } from '../../lib/format.js';

/** How old a query's answer is, and whether a newer one has failed to come. */
export function LastUpdated({ query }) {
  const { t } = useTranslation('rankings');
  const when = formatAgo(query.data.readAt, useNow());
  const hasFailed = query.isRefetchError && !query.isFetching;
  return (
    <Text variant="caption" tone={hasFailed || query.isPaused ? 'warning' : 'muted'}>
      {t(hasFailed ? 'notRefreshed' : 'lastUpdated', { when })}
    </Text>
  );
}
