import { useCallback, useEffect, useState } from 'react';
import { useServices, useSyncStore } from '../../stores/AppContext.js';

const LOADING = { price: null, errorCode: null };

/** Loads the store's localised `price`, again whenever the connection changes. */
export function usePrice() {
  const { billing } = useServices();
  const isOnline = useSyncStore((state) => state.isOnline);
  const [result, setResult] = useState(LOADING);

  const loadPrice = useCallback(() => {
    billing.getPrice().then(
      (price) => setResult({ price, errorCode: null }),
      ({ code }) => setResult(({ price }) => ({ price, errorCode: price === null ? code : null })),
    );
  }, [billing]);

  useEffect(loadPrice, [loadPrice, isOnline]);

  function reloadPrice() {
    setResult(LOADING);
    loadPrice();
  }

  return { ...result, reloadPrice };
}
