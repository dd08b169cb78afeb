import { summarizeImportCounts } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme/index.js';
import { EmptyState, ProgressBar, Screen } from '../../../components/index.js';

export function ImportProgress({ counts, progress }) {
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        illustration="history"
        title="Importing your history"
        message={summarizeImportCounts(counts)}
      >
        <ProgressBar label="Import progress" progress={progress} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xxxl },
});
