import {
  describeSlotLoad,
  formatDuration,
  formatSetList,
  getRestSec,
  getSlotCompletion,
  listSlotLogs,
} from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, PressableScale, Row } from '../../../components/index.js';
import { useExercise } from '../../../hooks/useExercise.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { useSetActions, useWorkoutStore, useWorkoutValue } from '../WorkoutContext.js';
import { useLatestLog } from '../useLatestLog.js';
import { ExerciseTitle } from './ExerciseTitle.jsx';
import { ReservePicker } from './ReservePicker.jsx';
import { MAX_TABLE_FONT_SCALE } from './setTableStyles.js';

/**
 * The exercise that was just logged keeps its reserve question and an Add set button. Props are
 * compared by value, because any change to a session gives all its slots a new identity.
 */
export const ClosedExercise = memo(function ClosedExercise(props) {
  const { slot, restrictedAreas, isInSuperset } = props;
  const { weightUnit } = useProfile();
  const exercise = useExercise(slot.exerciseId);
  const restSec = getRestSec(slot, useRecord('exercisePreference', exercise.id));
  const slotLogs = useWorkoutValue(({ setLogs }) => listSlotLogs(slot, setLogs));
  const latestLog = useLatestLog(slot);
  const selectSlot = useWorkoutStore((state) => state.selectSlot);
  const { addSet } = useSetActions();
  const { loggedCount, setCount, isComplete } = getSlotCompletion(slot, slotLogs);

  function describeSlot() {
    if (isComplete) return formatSetList(slotLogs, { exercise, weightUnit });
    const prescription = describeSlotLoad(slot, { exercise, weightUnit });
    return isInSuperset ? prescription : `${prescription} · rest\u00a0${formatDuration(restSec)}`;
  }

  return (
    <>
      <Row gap="xs">
        <PressableScale
          aria-expanded={false}
          onPress={() => selectSlot(slot.id)}
          style={styles.row}
        >
          <ExerciseTitle
            isComplete={isComplete}
            exercise={exercise}
            details={describeSlot()}
            restrictedAreas={restrictedAreas}
          />
          <AppText
            variant="caption"
            color={isComplete ? 'success' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          >
            {`${loggedCount} / ${setCount}`}
          </AppText>
        </PressableScale>
        {latestLog && isComplete && (
          <IconButton
            icon="add"
            label={`Add a set of ${exercise.name}`}
            fill="input"
            color="lift"
            onPress={() => addSet(slot)}
            style={styles.addButton}
          />
        )}
      </Row>
      {latestLog && <ReservePicker slot={slot} exercise={exercise} setLog={latestLog} />}
    </>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  addButton: { marginRight: SPACING.md },
});
