import { StyleSheet, View } from 'react-native';
import { convertToAppError } from '../../stores/errorStore.js';
import { SPACING } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Button } from '../controls/Button.jsx';
import { EmptyState } from './EmptyState.jsx';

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
        <AppText variant="caption" color="textSecondary" align="center">
          {`Code: ${convertToAppError(error).code}`}
        </AppText>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
});
