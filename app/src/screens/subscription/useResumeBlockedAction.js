import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../components/index.js';
import { useIsPremium } from '../../hooks/usePremium.js';
import { useStores } from '../../stores/AppContext.js';

/**
 * Closes the Paywall and runs the action that opened it, once `hasPurchased` is true or premium
 * arrives another way, such as an approved pending payment.
 */
export function useResumeBlockedAction(hasPurchased) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { paywallStore } = useStores();
  const isPremium = useIsPremium();
  // A 402 can open the Paywall while the local account still says premium. Resuming then would loop.
  const [wasPremiumAtOpen] = useState(isPremium);
  const shouldResume = isFocused && (hasPurchased || (isPremium && !wasPremiumAtOpen));

  useEffect(() => {
    if (!shouldResume) return;
    const { blockedAction, setBlockedAction } = paywallStore.getState();
    setBlockedAction(null);
    navigation.goBack();
    showToast('Welcome to Premium');
    blockedAction?.();
  }, [shouldResume, navigation, paywallStore]);
}
