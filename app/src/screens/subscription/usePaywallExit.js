import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../components/index.js';
import { usePlanRequest } from '../../hooks/useGeneratePlan.js';
import { useHasPlan } from '../../hooks/usePlan.js';
import { useIsPremium } from '../../hooks/usePremium.js';
import { useStores } from '../../stores/AppContext.js';

/**
 * Leaves the Paywall once `hasPurchased` is true or premium arrives another way, such as an approved
 * pending payment. It runs the action that opened the Paywall, or else generates a first plan.
 * Returns whether that plan is being generated.
 */
export function usePaywallExit(hasPurchased) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { paywallStore } = useStores();
  const isPremium = useIsPremium();
  const hasPlan = useHasPlan();
  const [requestPlan, isGenerating] = usePlanRequest();
  // A 402 can open the Paywall while the local account still says premium. Resuming then would loop.
  const [wasPremiumAtOpen] = useState(isPremium);
  const shouldLeave = isFocused && (hasPurchased || (isPremium && !wasPremiumAtOpen));

  const leavePaywall = useEffectEvent(async () => {
    const { blockedAction, setBlockedAction } = paywallStore.getState();
    setBlockedAction(null);
    if (!blockedAction && !hasPlan) await requestPlan();
    // A generated plan has already taken the Paywall's place.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    showToast('Welcome to Premium');
    blockedAction?.();
  });

  useEffect(() => {
    if (shouldLeave) leavePaywall();
  }, [shouldLeave]);

  return isGenerating;
}
