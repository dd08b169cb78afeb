import { describeRaceDay } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Note, Row } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

export function RaceDayCard({ raceGoal }) {
  const { colors } = useTheme();
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(useToday());
  const { pace, splits, fuel } = describeRaceDay(raceGoal, { thresholdPaceSecPerKm, distanceUnit });

  return (
    <Card>
      <View accessible role="group" aria-label={`Race pace, ${pace} per ${distanceUnit}`}>
        <AppText variant="overline" color="textSecondary">
          Your race pace
        </AppText>
        <Row align="baseline" isWrapping>
          <AppText variant="figureLarge" color="run">
            {pace}
          </AppText>
          <AppText color="textSecondary">{`per ${distanceUnit}, from start to finish`}</AppText>
        </Row>
      </View>
      <Row isWrapping>
        {splits.map(({ label, time }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} at ${time}`}
            style={[styles.split, { backgroundColor: colors.input }]}
          >
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
            <AppText variant="figureSmall" maxFontSizeMultiplier={1.15}>
              {time}
            </AppText>
          </View>
        ))}
      </Row>
      <Note icon="water" color="success">
        {fuel}
      </Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  split: {
    flexGrow: 1,
    flexBasis: '28%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
