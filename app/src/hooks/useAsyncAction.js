import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useErrorStore } from '../stores/AppContext.js';
import { isSessionEnded } from '../stores/credentials.js';
import { useOpenPaywall } from './usePremium.js';

/**
 * Wraps the async `action` of a button as `[runAction, isRunning]`. A second tap while it runs
 * does nothing. A failure opens the Error sheet with Retry, the Paywall or the Update screen.
 */
export function useAsyncAction(action) {
  const navigation = useNavigation();
  const showError = useErrorStore((state) => state.showError);
  const openPaywall = useOpenPaywall();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two taps in one frame through.
  const isRunningRef = useRef(false);

  function reportFailure(error, onRetry) {
    if (error.code === 'premium_required') openPaywall(onRetry);
    else if (error.code === 'upgrade_required') navigation.navigate('Update');
    else if (!isSessionEnded(error)) showError(error, { onRetry });
  }

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      reportFailure(error, () => runAction(...actionArguments));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
