import { formatCount } from '@kilomile/domain';
import { ListCard, SwitchRow } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { StepRow } from '../../intake/components/StepRow.jsx';
import { RouteRow } from './RouteRow.jsx';

export function BodyAndFoodRows() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [hasLevelDays, changeLevelDays] = useOptimisticValue(profile.hasLevelDays, (value) =>
    updateProfile({ hasLevelDays: value }),
  );
  const dislikedCount = profile.dislikedFoodIds.length;

  return (
    <ListCard>
      <StepRow stepId="body" />
      <StepRow stepId="activity" />
      <StepRow stepId="diet" />
      <RouteRow
        routeName="DislikedFoods"
        icon="thumbs-down"
        color="run"
        title="Foods you dislike"
        subtitle={dislikedCount === 0 ? 'None' : formatCount(dislikedCount, 'food')}
      />
      <SwitchRow
        icon="reorder-two"
        color="success"
        title="Same daily calories"
        subtitle={hasLevelDays ? 'Only very big days get more' : 'Off: hard days get more'}
        value={hasLevelDays}
        onChange={changeLevelDays}
      />
    </ListCard>
  );
}
