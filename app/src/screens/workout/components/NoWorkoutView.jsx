import { DAYS_PER_WEEK, addDays, formatLongDate } from '@kilomile/domain';
import { Card, EmptyState, Screen, ScreenHeader } from '../../../components/index.js';
import { useHasCurrentPlan } from '../../../hooks/usePlan.js';
import { useToday } from '../../../hooks/useToday.js';
import { Notices } from '../../notices/Notices.jsx';
import { PlanOffer } from '../../plan/components/PlanOffer.jsx';
import { RoutineShortcuts } from '../../routines/components/RoutineShortcuts.jsx';
import { useRoutines } from '../../routines/useRoutines.js';
import { EmptyWorkoutButton } from './EmptyWorkoutButton.jsx';
import { OtherLifts } from './OtherLifts.jsx';

export function NoWorkoutView() {
  const today = useToday();
  const hasCurrentPlan = useHasCurrentPlan();
  const hasRoutines = useRoutines().length > 0;

  const offer = hasCurrentPlan ? (
    <Card>
      <EmptyState
        illustration="lift"
        title="No lifts coming up"
        message="Your plan has no more lifting for now. You can always log a workout of your own."
      >
        <EmptyWorkoutButton variant="primary" />
      </EmptyState>
    </Card>
  ) : (
    <PlanOffer part="workout">
      <EmptyWorkoutButton />
    </PlanOffer>
  );

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader overline={formatLongDate(today)} title="Workout" />}
    >
      <Notices placement="workout" />
      {!hasRoutines && offer}
      <RoutineShortcuts />
      {hasRoutines && <EmptyWorkoutButton />}
      <OtherLifts date={today} />
      <OtherLifts date={addDays(today, -DAYS_PER_WEEK)} />
      {hasRoutines && !hasCurrentPlan && <PlanOffer part="workout" />}
    </Screen>
  );
}
