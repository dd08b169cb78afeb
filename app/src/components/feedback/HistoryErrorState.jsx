import { StyleSheet, View } from 'react-native';
import { convertToAppError } from '../../stores/errorStore.js';
import { SPACING } from '../../theme/index.js';
import { Button } from '../controls/Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { ErrorCode } from './ErrorCode.jsx';

/** Fills a screen whose read of the phone's database failed with `error`. */
export function HistoryErrorState({ error, onRetry }) {
  return (
    <View style={styles.state}>
      <EmptyState
        illustration="cloud"
        title="Your history didn’t load"
        message="It’s all still saved. Try again."
      >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
        <ErrorCode code={convertToAppError(error).code} align="center" />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
});
