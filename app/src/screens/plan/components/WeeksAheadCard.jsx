import { describeWeeksAhead, formatPrediction, projectRoadmap } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Note, Pill, Row, Skeleton } from '../../../components/index.js';
import { useProjection } from '../../../hooks/useProjection.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRaceAhead } from '../useRaceAhead.js';
import { RoadmapChart } from './RoadmapChart.jsx';

export function WeeksAheadCard() {
  const raceGoal = useRaceAhead();
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(useToday());
  const roadmap = useProjection(projectRoadmap);
  if (!roadmap) return <Skeleton hasChart />;

  const { weeks, problems } = roadmap;
  const { title, detail } = describeWeeksAhead(weeks, { raceGoal, distanceUnit });

  return (
    <Card>
      <Row>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {raceGoal && (
          <Pill color="run" label={`~${formatPrediction(raceGoal, thresholdPaceSecPerKm)}`} />
        )}
      </Row>
      <RoadmapChart weeks={weeks} height={104} />
      {problems?.length > 0 && (
        <Note icon="warning" color="run">
          {problems[0].cause}
        </Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
