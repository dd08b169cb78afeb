import {
  findNextRow,
  findRaisedLoadKg,
  findRecordSet,
  isLoadedExercise,
  listSetRows,
  listSlotLogs,
} from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useExercise } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useSetActions, useWorkoutStore, useWorkoutValue } from '../WorkoutContext.js';
import { useLatestLog } from '../useLatestLog.js';
import { selectDrafts } from '../workoutStore.js';
import { ExerciseCardFooter } from './ExerciseCardFooter.jsx';
import { ExerciseCardHeader } from './ExerciseCardHeader.jsx';
import { ExerciseHints } from './ExerciseHints.jsx';
import { HoldTimer } from './HoldTimer.jsx';
import { ReservePicker } from './ReservePicker.jsx';
import { SetRow } from './SetRow.jsx';
import { SetSheet } from './SetSheet.jsx';
import { SetTableHeading } from './SetTableHeading.jsx';

function isLoadUnknown(exercise, { history, profile }) {
  const isKnownLift = profile.knownLifts.some(({ exerciseId }) => exerciseId === exercise.id);
  const isCountedLoad = isLoadedExercise(exercise) && exercise.repUnit === 'rep';
  return isCountedLoad && !isKnownLift && history?.previousSets.length === 0;
}

export function OpenExercise({
  slot,
  history,
  restrictedAreas,
  isFinished,
  isInSuperset,
  onShowSheet,
}) {
  const profile = useProfile();
  const exercise = useExercise(slot.exerciseId);
  const drafts = useWorkoutStore((state) => selectDrafts(state, slot));
  const latestLog = useLatestLog(slot);
  const { slotLogs, raisedLoadKg } = useWorkoutValue(({ setLogs }, records) => {
    const logs = listSlotLogs(slot, setLogs);
    return { slotLogs: logs, raisedLoadKg: findRaisedLoadKg(slot, { slotLogs: logs, records }) };
  });
  const { toggleRow } = useSetActions();
  const [sheetSetIndex, setSheetSetIndex] = useState(null);

  const { weightUnit } = profile;
  const context = { exercise, profile };
  const { previousSets, earlierSets = [] } = history ?? {};
  const rows = listSetRows({ slot, slotLogs, drafts, previousSets, raisedLoadKg, ...context });
  const nextRow = findNextRow(rows);
  const currentRow = nextRow ?? rows.at(-1);
  const isFirstTime = !isFinished && isLoadUnknown(exercise, { history, profile });
  const recordSet = findRecordSet(slotLogs, earlierSets, context);

  const openSetSheet = useLatestCallback(({ setIndex }) => {
    Keyboard.dismiss();
    setSheetSetIndex(setIndex);
  });

  // The picker is a sibling of the rows, so it moves from set to set without mounting again.
  function renderRow(row) {
    const isLatest = latestLog !== null && row.setLog?.id === latestLog.id;
    return [
      <SetRow
        key={row.setIndex}
        slot={slot}
        row={row}
        exercise={exercise}
        weightUnit={weightUnit}
        isNext={row === nextRow}
        isRecord={recordSet !== null && row.setLog === recordSet}
        onOpenSheet={openSetSheet}
      />,
      isLatest && (
        <ReservePicker
          key="reserve"
          slot={slot}
          exercise={exercise}
          setLog={latestLog}
          isFirstTime={isFirstTime && nextRow !== undefined}
        />
      ),
    ];
  }

  return (
    <>
      <ExerciseCardHeader
        slot={slot}
        exercise={exercise}
        restrictedAreas={restrictedAreas}
        onShowSheet={onShowSheet}
      />
      <ExerciseHints
        slot={slot}
        exercise={exercise}
        rows={rows}
        isFirstTime={isFirstTime}
        isFinished={isFinished}
      />
      <SetTableHeading
        exercise={exercise}
        weightUnit={weightUnit}
        isAssisted={currentRow.isAssisted}
      />
      {rows.flatMap(renderRow)}
      {exercise.repUnit === 'second' && nextRow?.error === null && (
        <HoldTimer
          key={nextRow.setIndex}
          holdSec={nextRow.reps}
          isUnilateral={exercise.isUnilateral}
          onHeld={(heldSec) => toggleRow(slot, { ...nextRow, reps: heldSec })}
        />
      )}
      <ExerciseCardFooter
        slot={slot}
        exercise={exercise}
        row={currentRow}
        rowCount={rows.length}
        hasRest={!isInSuperset && !isFinished}
        isRaised={raisedLoadKg !== null && nextRow?.loadKg === raisedLoadKg}
        onShowSheet={onShowSheet}
      />
      <SetSheet
        slot={slot}
        exercise={exercise}
        rows={rows}
        setIndex={sheetSetIndex}
        onClose={() => setSheetSetIndex(null)}
      />
    </>
  );
}
