import { summarizeUnits } from '@kilomile/domain';
import { ListCard, SwitchRow } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { RouteRow } from './RouteRow.jsx';

export function SettingRows() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [hasLevelDays, changeLevelDays] = useOptimisticValue(profile.hasLevelDays, (value) =>
    updateProfile({ hasLevelDays: value }),
  );

  return (
    <ListCard>
      <SwitchRow
        icon="reorder-two"
        color="success"
        title="Same daily calories"
        subtitle={
          hasLevelDays
            ? 'On: only a big training day gets more'
            : 'Off: any spare carbs go to hard days'
        }
        value={hasLevelDays}
        onChange={changeLevelDays}
      />
      <RouteRow routeName="Units" icon="options" title="Units" subtitle={summarizeUnits(profile)} />
      <RouteRow
        routeName="Reminders"
        icon="notifications"
        color="assistant"
        title="Reminders"
        subtitle="Sessions, check-ins, streak"
      />
    </ListCard>
  );
}
