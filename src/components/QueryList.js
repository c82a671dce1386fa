import { FlatList, StyleSheet } from 'react-native';
import { space } from '../theme/tokens.js';
import { Unanswered } from './States.js';

const rowsOf = (data) => data?.pages?.flatMap(({ rows }) => rows) ?? data;

/**
 * A virtualised list of a query's rows, with its loading, empty, error and offline states. An
 * infinite query's pages are `{ rows }`, and scrolling loads the next. Other props are FlatList's.
 */
export function QueryList({
  query,
  rows = rowsOf(query.data),
  renderRow,
  empty,
  gap = 'md',
  ...props
}) {
  const loadMore = async () => {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Asking for a page would cancel a refresh, and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  };
  const awaitsPage = query.hasNextPage && (query.isFetching || query.isPaused || query.error);
  return (
    <FlatList
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListEmptyComponent={query.data === undefined ? <Unanswered query={query} /> : empty}
      ListFooterComponent={awaitsPage ? <Unanswered query={query} /> : null}
      onEndReached={loadMore}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: space[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would hold the list's end in view as rows arrive, and so load every page there is.
  content: { padding: space.lg, paddingTop: space.sm, overflowAnchor: 'none' },
});
