import { StyleSheet } from 'react-native';
import { EmptyState, ErrorCode, ProgressBar, Screen } from '../../components/index.js';
import { useSyncStore } from '../../stores/AppContext.js';
import { SPACING } from '../../theme/index.js';
import { UpdateScreen } from '../update/UpdateScreen.jsx';
import { DownloadErrorActions } from './components/DownloadErrorActions.jsx';

/** Shown on a new phone until the account's last page of records has arrived. */
export function DownloadScreen() {
  const progress = useSyncStore((state) => state.downloadProgress);
  const syncError = useSyncStore((state) => state.syncError);

  if (syncError?.code === 'upgrade_required') return <UpdateScreen />;
  if (syncError) {
    return (
      <Screen footer={<DownloadErrorActions error={syncError} />} contentStyle={styles.content}>
        <EmptyState
          illustration="cloud"
          title={syncError.message}
          message="Your account needs to download once. It continues where it stopped."
        >
          <ErrorCode code={syncError.code} align="center" />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        illustration="plan"
        title="Getting your account ready"
        message="After this, you can train without a signal."
      >
        <ProgressBar label="Download progress" progress={progress} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xxxl },
});
