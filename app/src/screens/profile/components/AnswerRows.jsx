import { formatCount } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { StepRow } from '../../intake/components/StepRow.jsx';
import { INTAKE_STEPS } from '../../intake/intakeSteps.js';
import { OPTIONAL_STEPS } from '../../intake/optionalSteps.js';
import { RouteRow } from './RouteRow.jsx';

export function AnswerRows() {
  const profile = useProfile();
  const dislikedCount = profile.dislikedFoodIds.length;

  return (
    <ListCard>
      {[...INTAKE_STEPS, ...OPTIONAL_STEPS].map((step) => (
        <StepRow key={step.id} step={step} />
      ))}
      <RouteRow
        routeName="DislikedFoods"
        icon="thumbs-down"
        color="run"
        title="Foods you dislike"
        subtitle={dislikedCount === 0 ? 'None' : formatCount(dislikedCount, 'food')}
      />
    </ListCard>
  );
}
