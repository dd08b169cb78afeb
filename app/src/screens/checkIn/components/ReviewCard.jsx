import { describeWeekReview, listCheckInStats } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, StatRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { ReviewMeasure } from './ReviewMeasure.jsx';

const HEADER_TINT_OPACITY = 0.08;

function addStatColor({ value, label, isWarning }) {
  return { value, label, color: isWarning ? 'danger' : 'text' };
}

/** `checkIn` is absent for a week that is still open or that closed without one. */
export function ReviewCard({ week, review, checkIn }) {
  const { colors } = useTheme();
  const profile = useProfile();

  return (
    <Card isFlush>
      <View
        style={[styles.header, { backgroundColor: createTint(colors.lift, HEADER_TINT_OPACITY) }]}
      >
        <AppText role="heading" variant="overline" color="lift" align="center">
          {`Week ${week.index} ${week.state === 'active' ? 'so far' : 'in review'}`}
        </AppText>
        {checkIn && <StatRow stats={listCheckInStats(checkIn, review).map(addStatColor)} />}
      </View>
      <View style={styles.grid}>
        {describeWeekReview(review, profile, week).map((measure) => (
          <ReviewMeasure key={measure.kind} measure={measure} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
});
