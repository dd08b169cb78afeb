import { StyleSheet } from 'react-native';
import { AppText, Button, EmptyState, ProgressBar, Screen } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSyncStore } from '../../stores/AppContext.js';
import { SPACING } from '../../theme/index.js';

/** Shown on a new phone until the account's last page of records has arrived. */
export function DownloadScreen() {
  const progress = useSyncStore((state) => state.downloadProgress);
  const syncError = useSyncStore((state) => state.syncError);
  const [retryDownload, isRetrying] = useAsyncAction(useSyncStore((state) => state.syncNow));

  return (
    <Screen contentStyle={styles.content}>
      {syncError ? (
        <EmptyState
          illustration="cloud"
          title={syncError.message}
          message="Your account needs to download once. It continues where it stopped."
        >
          <Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={retryDownload} />
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
          >{`Code: ${syncError.code}`}</AppText>
        </EmptyState>
      ) : (
        <EmptyState
          illustration="plan"
          title="Getting your account ready"
          message="After this, you can train without a signal."
        >
          <ProgressBar label="Download progress" progress={progress} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xxxl },
});
