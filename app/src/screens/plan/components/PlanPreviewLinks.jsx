import { ListCard } from '../../../components/index.js';
import { useHasPlan } from '../../../hooks/usePlan.js';
import { RouteRow } from '../../profile/components/RouteRow.jsx';
import { PlanLink } from './PlanLink.jsx';

/** Leads from Targets to the plan, or to its preview while there is none. */
export function PlanPreviewLinks() {
  if (useHasPlan()) {
    return (
      <ListCard>
        <PlanLink />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <RouteRow
        routeName="FirstWeek"
        icon="calendar"
        title="See your first week"
        subtitle="Your lifts, runs and meals"
      />
      <RouteRow
        routeName="FineTune"
        icon="options"
        color="freeze"
        title="Fine-tune your plan"
        subtitle="Add what you lift, or a race"
      />
    </ListCard>
  );
}
