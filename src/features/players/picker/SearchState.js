import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { Inline, Stack } from '../../../components/Stack.js';
import { Empty, Unanswered } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { describeError } from '../../../lib/errors.js';
import { colors, size, space } from '../../../theme/tokens.js';

function titleOf(status, count, hasMore) {
  if (status === 'searching') return 'searching';
  if (status === 'done') return hasMore ? 'more' : 'found';
  if (count === 0) return null;
  return status === 'idle' ? 'known' : 'saved';
}

/** Above the rows: what they are, or why they aren't everyone. */
export function SearchStatus({ search: { rows, status, found } }) {
  const { t } = useTranslation('search');
  const title = titleOf(status, rows.length, found.hasNextPage);

  return (
    <Stack gap="sm" style={styles.status}>
      {status === 'offline' && <Notice tone="warning" message={t('needsConnection')} />}
      {status === 'failed' && (
        <Notice tone="danger" message={t('searchFailed', { cause: describeError(found.error) })}>
          <Button kind="link" label={t('retry')} onPress={() => found.refetch()} />
        </Notice>
      )}
      <Inline style={styles.title}>
        <Text role="status" aria-live="polite" variant="section" tone="muted">
          {title && t(`status.${title}`, { count: rows.length })}
        </Text>
        {status === 'searching' && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Inline>
    </Stack>
  );
}

/** In place of the rows. */
export function NoRows({ search: { query, status, found, atHand } }) {
  const { t } = useTranslation('search');
  const explained = (icon, key) => (
    <Empty icon={icon} title={t(`${key}.title`, { query })} hint={t(`${key}.hint`)} />
  );

  if (status === 'idle' && !atHand.query.data) return <Unanswered query={atHand.query} />;
  if (status === 'idle') return explained('people-outline', 'start');
  if (status === 'offline') return explained('cloud-offline-outline', 'nobodySaved');
  if (status === 'done' && !found.hasNextPage) return explained('search-outline', 'nobodyFound');
  return null;
}

/** Tells a screen reader which row the arrow keys are on, since the focus stays in the text box. */
export const ActiveRowAnnouncement = ({ person }) => (
  <View aria-live="assertive" style={styles.unseen}>
    <Text>{person?.displayName}</Text>
  </View>
);

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.lg, paddingTop: space.md },
  title: { minHeight: size.pill },
  unseen: { position: 'absolute', width: size.hairline, height: size.hairline, overflow: 'hidden' },
});
