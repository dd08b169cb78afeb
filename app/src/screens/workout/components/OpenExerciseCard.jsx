import { describeSlotTrend, findExercise, listSetRows } from '@kilomile/domain';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Card } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useExerciseHistory } from '../../../stores/useExerciseHistory.js';
import { useSetLogging } from '../useSetLogging.js';
import { ExerciseCardFooter } from './ExerciseCardFooter.jsx';
import { ExerciseCardHeader } from './ExerciseCardHeader.jsx';
import { ExerciseHints } from './ExerciseHints.jsx';
import { HoldTimer } from './HoldTimer.jsx';
import { SetRow } from './SetRow.jsx';
import { SetTableHeading } from './SetTableHeading.jsx';

/** `edits` holds, by set index, the `loadKg` and `reps` that the athlete has typed. */
export function OpenExerciseCard({
  session,
  slot,
  setLogs,
  restrictedAreas,
  edits,
  onEditsChange,
  onFirstLayout,
  onSetLogged,
  onSetUnlogged,
  onSaveSlot,
  onShowSheet,
}) {
  const { weightUnit } = useProfile();
  const exercise = findExercise(slot.exerciseId);
  const previousSets = useExerciseHistory(session, exercise.id)?.[0]?.sets ?? [];
  const { logSet, unlogSet, correctSet } = useSetLogging({ session, slot, setLogs });
  const hasLayoutRef = useRef(false);
  const rowInputs = { slot, setLogs, previousSets, weightUnit };
  const rows = listSetRows({ ...rowInputs, edits });
  const nextRow = rows.find((row) => row.setLog === null);

  function handleLayout(event) {
    if (!hasLayoutRef.current) onFirstLayout?.(event.nativeEvent.layout.y);
    hasLayoutRef.current = true;
  }

  // A logged set is saved on each valid change, so no correction depends on closing the keyboard.
  const editRow = useLatestCallback(({ setIndex }, changes) => {
    const nextEdits = { ...edits, [setIndex]: { ...edits[setIndex], ...changes } };
    const editedRow = listSetRows({ ...rowInputs, edits: nextEdits })[setIndex];
    onEditsChange(nextEdits);
    if (editedRow.setLog && !editedRow.error) correctSet(editedRow);
  });

  const showStoredValues = useLatestCallback(({ setIndex, setLog }) => {
    if (setLog) onEditsChange({ ...edits, [setIndex]: undefined });
  });

  async function checkRow(row) {
    if (row.error) return;
    Keyboard.dismiss();
    if (await logSet(row)) onSetLogged();
  }

  async function uncheckRow(row) {
    onEditsChange({ ...edits, [row.setIndex]: { loadKg: row.loadKg, reps: row.reps } });
    onSetUnlogged();
    await unlogSet(row);
  }

  const toggleRow = useLatestCallback((row) => (row.setLog ? uncheckRow(row) : checkRow(row)));
  const showSheet = useLatestCallback(onShowSheet);

  function logHold(heldSec) {
    editRow(nextRow, { reps: heldSec });
    checkRow({ ...nextRow, reps: heldSec });
  }

  return (
    <Card isFlush onLayout={handleLayout}>
      <ExerciseCardHeader
        slot={slot}
        restrictedAreas={restrictedAreas}
        change={describeSlotTrend({ rows, previousSets, exercise, weightUnit })}
        onShowSheet={showSheet}
      />
      <ExerciseHints slot={slot} firstRow={rows[0]} weightUnit={weightUnit} />
      <SetTableHeading exercise={exercise} weightUnit={weightUnit} />
      {rows.map((row) => (
        <SetRow
          key={row.setIndex}
          row={row}
          exercise={exercise}
          weightUnit={weightUnit}
          isNext={row === nextRow}
          onChange={editRow}
          onBlur={showStoredValues}
          onToggle={toggleRow}
        />
      ))}
      {exercise.repUnit === 'second' && nextRow?.error === null && (
        <HoldTimer
          key={nextRow.setIndex}
          holdSec={nextRow.reps}
          isUnilateral={exercise.isUnilateral}
          onHeld={logHold}
        />
      )}
      <ExerciseCardFooter
        exercise={exercise}
        row={nextRow ?? rows.at(-1)}
        setCount={rows.length}
        weightUnit={weightUnit}
        onSetCountChange={(sets) => onSaveSlot({ ...slot, sets })}
      />
    </Card>
  );
}
