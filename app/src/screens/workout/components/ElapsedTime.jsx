import { calculateElapsedSec, formatDuration } from '@kilomile/domain';
import { StyleSheet, Text } from 'react-native';
import { useClockValue } from '../../../hooks/useClockValue.js';

/** Inherits the style of the text around it. A tick re-renders this component alone. */
export function ElapsedTime({ startedAt }) {
  const elapsedSec = useClockValue((now) => calculateElapsedSec(startedAt, now));
  return <Text style={styles.time}>{formatDuration(elapsedSec)}</Text>;
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
