import { canOverrideWeek, describeWeekOverride } from '@kilomile/domain';
import { Banner, Button, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useToday } from '../../../hooks/useToday.js';
import { useOverrideRequests } from '../useOverrideRequests.js';

export function OverrideBanner({ week }) {
  const today = useToday();
  const runWithPremium = usePremiumGate();
  const { saveOverride } = useOverrideRequests(week.id);
  const { isIll } = week.override;

  const [clearOverride, isClearing] = useAsyncAction(async () => {
    await saveOverride(null);
    showToast('Back to your usual week');
  });

  return (
    <Banner
      icon={isIll ? 'medkit' : 'options'}
      color="freeze"
      title={isIll ? 'A week off to get well' : 'Changed for this week only'}
      message={isIll ? 'Your loads and paces wait for you.' : describeWeekOverride(week)}
    >
      {canOverrideWeek(week, today) && (
        <Button
          label="Back to normal"
          variant="secondary"
          isCompact
          isLoading={isClearing}
          onPress={() => runWithPremium(clearOverride)}
        />
      )}
    </Banner>
  );
}
