import { formatWeight } from '@kilomile/domain';
import { Banner, Button, showToast } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

const MAINTENANCE = { goal: 'maintain', weightGoal: null, customTargets: null };

/** Renders nothing unless `goal`, from `summarizeEnergy`, is reached. */
export function GoalReachedBanner({ goal }) {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  if (!goal?.isReached) return null;

  async function switchToMaintenance() {
    const { weightGoal, customTargets } = profile;
    const restoreGoal = () => updateProfile({ goal: profile.goal, weightGoal, customTargets });
    if (await updateProfile(MAINTENANCE))
      showToast('Your goal is now Maintain', { action: { label: 'Undo', onPress: restoreGoal } });
  }

  return (
    <Banner
      icon="trophy"
      color="success"
      title={`You’ve reached ${formatWeight(goal.weightKg, profile.weightUnit)}`}
      message="To stay here, let your target match what you burn."
    >
      <Button label="Switch to Maintain" isCompact onPress={switchToMaintenance} />
    </Banner>
  );
}
