import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isConnectionError } from '../api/errors';
import { spacing } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Notice } from './Notice';
import { useContentPadding } from './Screen';

function NextPageState({ query }) {
  const { colours } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isPaused) {
    return (
      <Notice style={styles.footer} title="Needs a connection" message="There is more to load." />
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    const title = isConnectionError(query.error) ? 'Needs a connection' : 'Something went wrong';
    // A refetch restarts from the first page, which also replaces a cursor from an older release.
    return (
      <Notice variant="error" style={styles.footer} title={title} message="There is more to load.">
        <Button
          variant="text"
          label="Retry"
          onPress={() => query.refetch().then(query.fetchNextPage)}
        />
      </Notice>
    );
  }
  return (
    <ActivityIndicator aria-label="Loading more" color={colours.secondary} style={styles.footer} />
  );
}

/** A FlashList with page padding and pull to refresh. With `pagedQuery` it loads further pages. */
export function ScreenList({ pagedQuery, ListFooterComponent, ...props }) {
  async function loadNextPage() {
    const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = pagedQuery ?? {};
    if (!hasNextPage || isFetchingNextPage || isFetchNextPageError) return;
    // FlashList reports the end once, so a report during a refetch waits for that refetch.
    if (pagedQuery.isRefetching) await pagedQuery.refetch({ cancelRefetch: false });
    pagedQuery.fetchNextPage();
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList otherwise follows the first visible row to its new index after a sort.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      onEndReached={loadNextPage}
      ListFooterComponent={
        <>
          {pagedQuery && <NextPageState query={pagedQuery} />}
          {ListFooterComponent}
        </>
      }
      {...usePullToRefresh()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
