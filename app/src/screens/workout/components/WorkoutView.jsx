import { getWeekEnd, getWeekStart } from '@kilomile/domain';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { Screen, Skeleton } from '../../../components/index.js';
import { useLoadedDateRange } from '../../../hooks/useLoadedDateRange.js';
import { useWorkoutHistories } from '../../../stores/useExerciseHistory.js';
import { SPACING } from '../../../theme/index.js';
import { Notices } from '../../notices/Notices.jsx';
import { RoutineShortcuts } from '../../routines/components/RoutineShortcuts.jsx';
import { useWorkoutStore, useWorkoutValue } from '../WorkoutContext.js';
import { useFinishWorkout } from '../useFinishWorkout.js';
import { EffortSheet } from './EffortSheet.jsx';
import { EmptyWorkoutButton } from './EmptyWorkoutButton.jsx';
import { ExerciseList } from './ExerciseList.jsx';
import { FinishButton } from './FinishButton.jsx';
import { KeepAwake } from './KeepAwake.jsx';
import { OtherLifts } from './OtherLifts.jsx';
import { SkippedWorkout } from './SkippedWorkout.jsx';
import { UnusualSetSheet } from './UnusualSetSheet.jsx';
import { WorkoutHeader } from './WorkoutHeader.jsx';
import { WorkoutOptions } from './WorkoutOptions.jsx';
import { WorkoutSummary } from './WorkoutSummary.jsx';

// The exercise just finished stays in view above the open one, where the window has room for both.
const FINISHED_CARD_HEIGHT = 148;
const MIN_HEIGHT_FOR_OPEN_CARD = 500;

/** `isStandalone` shows the workout above another screen, with a Back button and no other workouts. */
export function WorkoutView({ isStandalone = false }) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const availableHeight = useWindowDimensions().height - MIN_HEIGHT_FOR_OPEN_CARD;
  const session = useWorkoutValue((workout) => workout.session);
  const isLoaded = useLoadedDateRange(getWeekStart(session.date), getWeekEnd(session.date));
  const histories = useWorkoutHistories(session);
  const finishWorkout = useFinishWorkout(session, histories);
  const clearDrafts = useWorkoutStore((state) => state.clearDrafts);
  const [isEffortOpen, setIsEffortOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const mode = session.state === 'done' && isEditing ? 'editing' : session.state;
  const hasExerciseList = mode !== 'done' && mode !== 'skipped';
  const hasOtherWorkouts = !isStandalone && mode !== 'inProgress' && mode !== 'editing';

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
    if (!hasExerciseList) clearDrafts();
  }, [hasExerciseList, clearDrafts]);

  const openEffortSheet = useLatestCallback(() => setIsEffortOpen(true));

  const scrollToCard = useLatestCallback((cardOffset) => {
    const margin = Math.max(SPACING.xs, Math.min(FINISHED_CARD_HEIGHT, availableHeight));
    scrollRef.current.scrollTo({ y: Math.max(0, cardOffset - margin), animated: !isMotionReduced });
  });

  const header = (
    <WorkoutHeader
      session={session}
      mode={mode}
      hasBackButton={isStandalone}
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
        <WorkoutSummary histories={histories} onEditSets={() => setIsEditing(true)} />
      )}
      {hasExerciseList && (
        <ExerciseList session={session} histories={histories} onCardOpen={scrollToCard} />
      )}
      {mode === 'inProgress' && <FinishButton onPress={openEffortSheet} />}
      {mode !== 'editing' && <WorkoutOptions session={session} onEditResult={openEffortSheet} />}
      {mode === 'done' && !isStandalone && <Notices placement="workout" />}
      {hasOtherWorkouts && <OtherLifts date={session.date} shownSessionId={session.id} />}
      {hasOtherWorkouts && <RoutineShortcuts />}
      {hasOtherWorkouts && <EmptyWorkoutButton />}
      <EffortSheet
        isOpen={isEffortOpen}
        session={session}
        onSave={finishWorkout}
        onClose={() => setIsEffortOpen(false)}
      />
      <UnusualSetSheet />
    </Screen>
  );
}
