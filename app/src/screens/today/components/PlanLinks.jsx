import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useCheckInWeek, useWeek } from '../../../hooks/usePlan.js';
import { CheckInLink } from '../../checkIn/components/CheckInLink.jsx';
import { WeekChangesLink } from '../../checkIn/components/WeekChangesLink.jsx';
import { PlanLink } from '../../plan/components/PlanLink.jsx';
import { RouteRow } from '../../profile/components/RouteRow.jsx';

export function PlanLinks({ today, hasRaceGoal }) {
  const { week: checkInWeek, isDue } = useCheckInWeek();
  const week = useWeek(today);
  const nextWeek = useWeek(addDays(today, DAYS_PER_WEEK));
  const changedWeek = week?.state === 'closed' ? nextWeek : week;

  return (
    <ListCard>
      {checkInWeek?.startDate <= today && <CheckInLink week={checkInWeek} isDue={isDue} />}
      {changedWeek?.adjustments.length > 0 && <WeekChangesLink week={changedWeek} />}
      {(week ?? nextWeek) && <PlanLink />}
      <RouteRow
        routeName="Progress"
        icon="stats-chart"
        color="success"
        title="Progress"
        subtitle="Your lifts, runs and weight"
      />
      <RouteRow
        routeName="History"
        icon="time"
        color="freeze"
        title="History"
        subtitle="Everything you’ve logged"
      />
      {!hasRaceGoal && (
        <RouteRow
          routeName="RaceGoal"
          icon="flag"
          color="run"
          title="Train for a race"
          subtitle="From 5K to marathon"
        />
      )}
    </ListCard>
  );
}
