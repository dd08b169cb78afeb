import { getExercise, getSessionTitle, summarizeSession } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, getSessionAppearance } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { DayLabel } from './DayLabel.jsx';

export function PreviewRow({ entry: { session, changeLabel }, showsExercises }) {
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const { icon, color } = getSessionAppearance(session);
  const exerciseNames = session.exerciseSlots.map(
    ({ exerciseId }) => getExercise(exerciseId, customExercises).name,
  );

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <DayLabel date={session.date} />
      <View style={styles.text}>
        <Row isWrapping>
          <Icon name={icon} color={color} size={18} />
          <AppText variant="bodyStrong" style={styles.title}>
            {getSessionTitle(session)}
          </AppText>
          {changeLabel && (
            <AppText variant="captionStrong" color="success">
              {changeLabel}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {summarizeSession(session, profile)}
        </AppText>
        {showsExercises && exerciseNames.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {exerciseNames.join(', ')}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  text: { flex: 1, gap: 2, paddingVertical: 6 },
  title: { flexGrow: 1, flexBasis: '55%' },
});
