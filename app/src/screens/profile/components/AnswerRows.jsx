import { formatCount } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { INTAKE_STEPS } from '../../intake/intakeSteps.js';
import { RouteRow } from './RouteRow.jsx';

export function AnswerRows() {
  const profile = useProfile();
  const dislikedCount = profile.dislikedFoodIds.length;

  return (
    <ListCard>
      {INTAKE_STEPS.map(({ id, icon, color, title, summarizeAnswers }) => (
        <RouteRow
          key={id}
          routeName="EditAnswers"
          params={{ stepId: id }}
          icon={icon}
          color={color}
          title={title}
          subtitle={summarizeAnswers(profile)}
        />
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
