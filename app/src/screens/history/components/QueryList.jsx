import { FlatList, StyleSheet } from 'react-native';
import { HistoryErrorState, Skeleton, useBottomInset } from '../../../components/index.js';
import { SyncRefreshControl } from '../../../components/feedback/SyncRefreshControl.jsx';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';

/** A screen's virtualised list, with the loading and error states of a query's `outcome`. */
export function QueryList({ outcome: { result, error, retryQuery }, emptyState, ...listProps }) {
  const bottomInset = useBottomInset();

  function renderPlaceholder() {
    if (error) return <HistoryErrorState error={error} onRetry={retryQuery} />;
    return result ? emptyState : <Skeleton rowCount={6} />;
  }

  return (
    <FlatList
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={<SyncRefreshControl />}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
