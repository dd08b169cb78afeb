import { describeFinishEstimate, formatDuration } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile, Row } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

export function FinishEstimate({ distance, goalTimeSec }) {
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm, source } = useRunZones(useToday());
  const { timeRange, paceRange } = describeFinishEstimate({
    distance,
    thresholdPaceSecPerKm,
    distanceUnit,
  });
  const basis = source === 'level' ? 'from your running level' : 'at today’s fitness';

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="stopwatch" color="run" />
        <View style={styles.text}>
          <AppText variant="overline" color="textSecondary">
            Estimated finish
          </AppText>
          <AppText variant="figure" maxFontSizeMultiplier={1.15}>
            {timeRange}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${paceRange} /${distanceUnit}, ${basis}`}
          </AppText>
          {goalTimeSec && (
            <AppText
              variant="captionStrong"
              color="run"
            >{`Your goal is ${formatDuration(goalTimeSec)}`}</AppText>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
