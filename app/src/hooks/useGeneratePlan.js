import { useNavigation } from '@react-navigation/native';
import { useAuthStore } from '../stores/AppContext.js';
import { useAsyncAction } from './useAsyncAction.js';
import { usePremiumGate } from './usePremium.js';

/** Returns `[generatePlan, isGenerating]`. It ends on Today, or on the Paywall without premium. */
export function useGeneratePlan() {
  const navigation = useNavigation();
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const runWithPremium = usePremiumGate();

  const [requestPlan, isGenerating] = useAsyncAction(async () => {
    await sendSyncedRequest({ url: '/plan/generate', data: {} });
    navigation.popTo('Tabs', { screen: 'Today' });
  });

  return [() => runWithPremium(requestPlan), isGenerating];
}
