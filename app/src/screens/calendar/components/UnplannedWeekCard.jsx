import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { Banner, Button } from '../../../components/index.js';
import { useWeek } from '../../../hooks/usePlan.js';
import { PlanOffer } from '../../plan/components/PlanOffer.jsx';

export function UnplannedWeekCard({ startDate, onShowNextWeek }) {
  const nextWeek = useWeek(addDays(startDate, DAYS_PER_WEEK));
  if (!nextWeek) return <PlanOffer part="sessions" />;

  return (
    <Banner icon="calendar" title="Your plan starts on Monday" message="Your first week is ready.">
      <Button label="See next week" isCompact onPress={onShowNextWeek} />
    </Banner>
  );
}
