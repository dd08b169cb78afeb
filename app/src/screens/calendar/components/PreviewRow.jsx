import { getExercise, getSessionTitle, summarizeSession } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, Pill, Row, getSessionAppearance } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { DayLabel } from './DayLabel.jsx';

export function PreviewRow({ entry: { session, changeLabel }, showsExercises }) {
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const exerciseNames = session.exerciseSlots.map(
    ({ exerciseId }) => getExercise(exerciseId, customExercises).name,
  );

  return (
    <View style={styles.row}>
      <Row>
        <DayLabel date={session.date} />
        <IconTile {...getSessionAppearance(session)} size={36} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{getSessionTitle(session)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summarizeSession(session, profile)}
          </AppText>
        </View>
        {changeLabel && <Pill label={changeLabel} />}
      </Row>
      {showsExercises && exerciseNames.length > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.exercises}>
          {exerciseNames.join(', ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  text: { flex: 1 },
  exercises: { marginLeft: 52, marginBottom: SPACING.xs },
});
