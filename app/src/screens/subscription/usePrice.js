import { useCallback, useEffect, useState } from 'react';
import { useServices, useSyncStore } from '../../stores/AppContext.js';

const LOADING = { price: null, errorCode: null };

/** Loads the store's localized `price`, again whenever the connection changes. */
export function usePrice() {
  const { billing } = useServices();
  const isOnline = useSyncStore((state) => state.isOnline);
  const [result, setResult] = useState(LOADING);

  const loadPrice = useCallback(() => {
    // A price that has loaded stays on screen when a later request fails.
    function handleFailure({ code }) {
      setResult((current) => (current.price === null ? { price: null, errorCode: code } : current));
    }
    billing.getPrice().then((price) => setResult({ price, errorCode: null }), handleFailure);
  }, [billing]);

  useEffect(loadPrice, [loadPrice, isOnline]);

  function reloadPrice() {
    setResult(LOADING);
    loadPrice();
  }

  return { ...result, reloadPrice };
}
