import { formatLoad, formatSetReps } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard, SectionLabel } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { LiftChart } from '../../progress/components/LiftChart.jsx';
import { RecordRow } from '../../progress/components/RecordRow.jsx';
import { useOpenLoggedSession } from '../useOpenLoggedSession.js';

export function ExerciseOverview({ summary: { lift, repRecords } }) {
  const { weightUnit } = useProfile();
  const openLoggedSession = useOpenLoggedSession();
  const { exercise } = lift;

  return (
    <View style={styles.overview}>
      <Card>
        <LiftChart lift={lift} weightUnit={weightUnit} />
      </Card>
      <SectionLabel>{exercise.repUnit === 'rep' ? 'Rep records' : 'Records'}</SectionLabel>
      <ListCard>
        {repRecords.map((set) => (
          <RecordRow
            key={set.reps}
            title={formatSetReps(set.reps, exercise)}
            date={set.date}
            value={set.loadKg ? formatLoad(set.loadKg, { exercise, weightUnit }) : null}
            color="lift"
            onPress={() => openLoggedSession(set)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
