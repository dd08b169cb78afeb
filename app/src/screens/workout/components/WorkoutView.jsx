import {
  getWeekEnd,
  getWeekStart,
  getWorkoutCompletion,
  restoreLoggedSlots,
} from '@kilomile/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Button, Screen, Skeleton } from '../../../components/index.js';
import { useLoadedDateRange } from '../../../hooks/useLoadedDateRange.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { Notices } from '../../notices/Notices.jsx';
import { useWorkoutResult } from '../useWorkoutResult.js';
import { EffortSheet } from './EffortSheet.jsx';
import { EmptyWorkoutButton } from './EmptyWorkoutButton.jsx';
import { ExerciseList } from './ExerciseList.jsx';
import { KeepAwake } from './KeepAwake.jsx';
import { OtherLifts } from './OtherLifts.jsx';
import { SkippedWorkout } from './SkippedWorkout.jsx';
import { WorkoutHeader } from './WorkoutHeader.jsx';
import { WorkoutOptions } from './WorkoutOptions.jsx';
import { WorkoutSummary } from './WorkoutSummary.jsx';

export function WorkoutView({ session: storedSession }) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const setLogs = useRecordList('setLog', (setLog) => setLog.sessionId === storedSession.id);
  const session = restoreLoggedSlots(storedSession, setLogs);
  const isLoaded = useLoadedDateRange(getWeekStart(session.date), getWeekEnd(session.date));
  const { records, saveEffort } = useWorkoutResult(session, setLogs);
  const [isEffortOpen, setIsEffortOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const completion = getWorkoutCompletion(session, setLogs);
  const mode = session.state === 'done' && isEditing ? 'editing' : session.state;
  const hasExerciseList = mode !== 'done' && mode !== 'skipped';
  const isLogging = mode === 'inProgress' || mode === 'editing';
  const openEffortSheet = useCallback(() => setIsEffortOpen(true), []);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [hasExerciseList]);

  function scrollToCard(cardOffset) {
    scrollRef.current.scrollTo({ y: cardOffset - SPACING.xs, animated: !isMotionReduced });
  }

  const header = (
    <WorkoutHeader
      session={session}
      mode={mode}
      completion={completion}
      onFinish={openEffortSheet}
      onStopEditing={() => setIsEditing(false)}
    />
  );

  return (
    <Screen header={header} scrollRef={scrollRef} isRefreshable>
      {mode === 'inProgress' && <KeepAwake />}
      {mode === 'planned' && <Notices placement="workout" />}
      {mode === 'skipped' && <SkippedWorkout session={session} />}
      {mode === 'done' && !isLoaded && <Skeleton rowCount={4} />}
      {mode === 'done' && isLoaded && (
        <WorkoutSummary
          session={session}
          setLogs={setLogs}
          records={records}
          onEditSets={() => setIsEditing(true)}
        />
      )}
      {hasExerciseList && (
        <ExerciseList session={session} setLogs={setLogs} onCardOpen={scrollToCard} />
      )}
      {mode === 'inProgress' && completion.fraction === 1 && (
        <Button label="Finish workout" icon="checkmark" onPress={openEffortSheet} />
      )}
      {mode !== 'editing' && <WorkoutOptions session={session} onEditEffort={openEffortSheet} />}
      {mode === 'done' && <Notices placement="workout" />}
      {!isLogging && <OtherLifts date={session.date} shownSessionId={session.id} />}
      {!isLogging && <EmptyWorkoutButton />}
      <EffortSheet
        isOpen={isEffortOpen}
        session={session}
        completion={completion}
        onSave={saveEffort}
        onClose={() => setIsEffortOpen(false)}
      />
    </Screen>
  );
}
