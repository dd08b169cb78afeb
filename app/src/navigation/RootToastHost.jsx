import { useEffect, useRef } from 'react';
import { ToastHost, hideToast } from '../components/index.js';

/** A toast stays when its screen closes, to confirm a save, and ends when another screen opens. */
export function RootToastHost({ stackIndex }) {
  const previousIndexRef = useRef(stackIndex);

  useEffect(() => {
    if (stackIndex > previousIndexRef.current) hideToast();
    previousIndexRef.current = stackIndex;
  }, [stackIndex]);

  return <ToastHost />;
}
