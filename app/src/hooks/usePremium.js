import { getPremiumState } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useClockStore, usePaywallStore } from '../stores/AppContext.js';
import { useAccount } from './useRecords.js';

/** Returns 'premium', 'lapsed' or 'free'. */
export function usePremiumState() {
  const account = useAccount();
  return useClockStore((state) => getPremiumState(account, state.now));
}

export function useIsPremium() {
  return usePremiumState() === 'premium';
}

/** Returns `openPaywall(blockedAction)`. The optional action runs after a purchase. */
export function useOpenPaywall() {
  const navigation = useNavigation();
  const setBlockedAction = usePaywallStore((state) => state.setBlockedAction);

  return function openPaywall(blockedAction = null) {
    setBlockedAction(blockedAction);
    navigation.navigate('Paywall');
  };
}

/** Returns `runWithPremium(action)`, which sends an athlete without premium to the Paywall. */
export function usePremiumGate() {
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();

  return function runWithPremium(action) {
    return isPremium ? action() : openPaywall(action);
  };
}
