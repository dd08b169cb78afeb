import { formatCount, getWorkoutCompletion } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { useWorkoutValue } from '../WorkoutContext.js';

export function SetCountBar({ style }) {
  const { loggedCount, setCount, fraction } = useWorkoutValue(({ session, setLogs }) =>
    getWorkoutCompletion(session, setLogs),
  );
  if (setCount === 0) return null;

  return (
    <Row gap="md" style={style}>
      <ProgressBar label="Sets done" color="lift" progress={fraction} style={styles.bar} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {`${loggedCount} of ${formatCount(setCount, 'set')}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
