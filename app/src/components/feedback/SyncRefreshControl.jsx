import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useHealthStore, useSyncStore } from '../../stores/AppContext.js';
import { useTheme } from '../../theme/index.js';

// On Android a scroll view renders itself inside this control, through `style` and `children`.
export function SyncRefreshControl(scrollViewProps) {
  const { colors } = useTheme();
  const syncNow = useSyncStore((state) => state.syncNow);
  const readHealthChanges = useHealthStore((state) => state.readChanges);
  const [refreshData, isRefreshing] = useAsyncAction(() =>
    Promise.all([syncNow(), readHealthChanges()]),
  );

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.textSecondary}
      colors={[colors.lift]}
      progressBackgroundColor={colors.card}
      {...scrollViewProps}
    />
  );
}
