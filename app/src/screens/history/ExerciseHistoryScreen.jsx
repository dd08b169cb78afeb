import { formatCount } from '@kilomile/domain';
import { Card, ScreenFrame, ScreenHeader } from '../../components/index.js';
import { useExercise } from '../../hooks/useExercise.js';
import { useExerciseSummary } from '../../stores/useExerciseHistory.js';
import { ExerciseMonth } from './components/ExerciseMonth.jsx';
import { ExerciseOverview } from './components/ExerciseOverview.jsx';
import { NoExerciseHistory } from './components/NoExerciseHistory.jsx';
import { QueryList } from './components/QueryList.jsx';

/** The chart, the rep records and every workout of `route.params.exerciseId`. */
export function ExerciseHistoryScreen({ route }) {
  const exercise = useExercise(route.params.exerciseId);
  const outcome = useExerciseSummary(exercise.id);
  const summary = outcome.result;
  const overline = summary ? formatCount(summary.workouts.length, 'workout') : 'History';

  return (
    <ScreenFrame>
      <ScreenHeader overline={overline} title={exercise.name} hasBackButton />
      <QueryList
        outcome={outcome}
        data={summary?.months}
        keyExtractor={([workout]) => workout.sessionId}
        renderItem={({ item }) => <ExerciseMonth exercise={exercise} workouts={item} />}
        ListHeaderComponent={summary?.lift && <ExerciseOverview summary={summary} />}
        emptyState={
          <Card>
            <NoExerciseHistory />
          </Card>
        }
        initialNumToRender={2}
      />
    </ScreenFrame>
  );
}
