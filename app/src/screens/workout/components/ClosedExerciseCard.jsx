import { findExercise } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  ExerciseTile,
  Icon,
  IconTile,
  PressableScale,
} from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { ExerciseTitle } from './ExerciseTitle.jsx';

// Props are compared by value, because any change to a session gives all its slots a new identity.
export const ClosedExerciseCard = memo(function ClosedExerciseCard(props) {
  const { slot, completion, restrictedAreas, onOpen } = props;
  const { loggedCount, setCount, isComplete } = completion;

  return (
    <Card isFlush>
      <PressableScale aria-expanded={false} onPress={() => onOpen(slot.id)} style={styles.row}>
        {isComplete ? (
          <IconTile icon="checkmark" color="success" size={48} />
        ) : (
          <ExerciseTile exercise={findExercise(slot.exerciseId)} />
        )}
        <ExerciseTitle slot={slot} restrictedAreas={restrictedAreas} />
        <AppText variant="caption" color={isComplete ? 'success' : 'textSecondary'}>
          {`${loggedCount} / ${setCount}`}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </PressableScale>
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
});
