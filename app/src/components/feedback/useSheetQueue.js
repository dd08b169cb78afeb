import { useEffect, useId, useRef } from 'react';
import { useSheetStore } from '../../stores/AppContext.js';
import { hideToast } from './toasts.js';

/** Delays a sheet that `isOpen` until earlier ones have gone. Returns SheetModal's props for it. */
export function useSheetQueue(isOpen) {
  const id = useId();
  const enqueueSheet = useSheetStore((state) => state.enqueueSheet);
  const dequeueSheet = useSheetStore((state) => state.dequeueSheet);
  const isQueued = useSheetStore((state) => state.sheetIds.includes(id));
  const isVisible = useSheetStore((state) => isOpen && state.sheetIds[0] === id);
  // A presented sheet keeps its turn until its closing animation ends.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isVisible) isPresentedRef.current = true;
    if (isOpen && !isQueued) enqueueSheet(id);
    if (!isOpen && isQueued && !isPresentedRef.current) dequeueSheet(id);
  }, [id, isOpen, isQueued, isVisible, enqueueSheet, dequeueSheet]);

  // The backdrop would cover the toast and block its action.
  useEffect(() => {
    if (isOpen) hideToast();
  }, [isOpen]);

  useEffect(() => () => dequeueSheet(id), [id, dequeueSheet]);

  function handleHidden() {
    isPresentedRef.current = false;
    dequeueSheet(id);
  }

  return { isVisible, onHidden: handleHidden };
}
