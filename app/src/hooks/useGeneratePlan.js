import { useNavigation } from '@react-navigation/native';
import { useAuthStore } from '../stores/AppContext.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useHasPlan } from './usePlan.js';
import { useIsPremium, useOpenPaywall } from './usePremium.js';

/** Returns `[requestPlan, isGenerating]`. It ends on Your plan, with Today behind it. */
export function usePlanRequest() {
  const navigation = useNavigation();
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);

  return useAsyncAction(async () => {
    await sendSyncedRequest({ url: '/plan/generate', data: {} });
    navigation.popTo('Tabs', { screen: 'Today' });
    navigation.navigate('Plan', { isNew: true });
  });
}

/** `usePlanRequest` for a button, which opens the Paywall without premium. */
export function useGeneratePlan() {
  const [requestPlan, isGenerating] = usePlanRequest();
  const isPremium = useIsPremium();
  const hasPlan = useHasPlan();
  const openPaywall = useOpenPaywall();

  // The Paywall generates a first plan itself, so that no other screen shows in between.
  const generatePlan = isPremium ? requestPlan : () => openPaywall(hasPlan ? requestPlan : null);
  return [generatePlan, isGenerating];
}
