import { DAYS_PER_WEEK, addDays, formatLongDate } from '@kilomile/domain';
import { Card, EmptyState, NoPlanCard, Screen, ScreenHeader } from '../../../components/index.js';
import { useWeek } from '../../../hooks/usePlan.js';
import { useToday } from '../../../hooks/useToday.js';
import { Notices } from '../../notices/Notices.jsx';
import { EmptyWorkoutButton } from './EmptyWorkoutButton.jsx';
import { OtherLifts } from './OtherLifts.jsx';

export function NoWorkoutView() {
  const today = useToday();
  const week = useWeek(today);
  const nextWeek = useWeek(addDays(today, DAYS_PER_WEEK));

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader overline={formatLongDate(today)} title="Workout" />}
    >
      <Notices placement="workout" />
      {week || nextWeek ? (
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
        <NoPlanCard illustration="lift">
          <EmptyWorkoutButton />
        </NoPlanCard>
      )}
      <OtherLifts date={today} />
      <OtherLifts date={addDays(today, -DAYS_PER_WEEK)} />
    </Screen>
  );
}
