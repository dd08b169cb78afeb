import { useEffect, useState } from 'react';
import { devServices } from '../devServices.js';

const TICK_INTERVAL_MS = 500;

const getNowMs = () => devServices.clock.getNow().getTime();

/** Returns the dev clock's time in milliseconds, for what a phone's system would tick by itself. */
export function usePreviewTime() {
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(getNowMs()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return nowMs;
}
