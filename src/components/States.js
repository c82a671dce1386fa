import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../lib/errors.js';
import { colors, size, space } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Caption, Text } from './Text.js';

function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.state} />;
}

/** Says why there is nothing to show. `hint` and `children` say what to do next. */
export function Empty({ icon, tone = 'muted', title, hint, children }) {
  return (
    <Stack gap="sm" centered style={styles.state}>
      {icon && <Icon name={icon} tone={tone} size={size.iconLarge} />}
      <Text variant="heading" centered>
        {title}
      </Text>
      {Boolean(hint) && <Caption centered>{hint}</Caption>}
      {children}
    </Stack>
  );
}

/** What stands in for a query's missing answer: offline, failed or loading. */
export function Unanswered({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <Empty icon="cloud-offline-outline" title={t('offline.title')} hint={t('offline.hint')} />
    );
  }
  if (!query.error || query.isFetching) return <Loading />;

  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Empty
      icon="alert-circle-outline"
      tone="danger"
      title={t('failed')}
      hint={describeError(query.error)}
    >
      <Button kind="link" label={t('retry')} onPress={() => retry()} />
    </Empty>
  );
}

/** Renders `children(data)` once a query has an answer, or `empty` if that is null or no rows. */
export function QueryView({ query, empty = null, children }) {
  const { data } = query;
  if (data === undefined) return <Unanswered query={query} />;
  return data === null || data.length === 0 ? empty : children(data);
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl, paddingHorizontal: space.lg },
});
