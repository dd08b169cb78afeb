import { formatCount, getWorkoutCompletion } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function SetProgress({ session, setLogs }) {
  const { loggedCount, setCount, fraction } = getWorkoutCompletion(session, setLogs);
  if (setCount === 0) return null;

  return (
    <View style={styles.stack}>
      <Row align="baseline">
        <AppText variant="figure" color="onPrimary">
          {loggedCount}
        </AppText>
        <AppText color="onPrimary">{`of ${formatCount(setCount, 'set')} done`}</AppText>
      </Row>
      <ProgressBar
        label="Sets done"
        progress={fraction}
        color="onPrimary"
        trackColor="onPrimaryOverlay"
        height={8}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
