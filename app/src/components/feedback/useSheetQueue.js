import { useEffect, useId, useRef } from 'react';
import { useSheetStore } from '../../stores/AppContext.js';
import { hideToast } from './toasts.js';

// An unmounted modal sends no dismissal event. Its native dismissal has no animation.
const UNMOUNT_DISMISSAL_MS = 100;

/** Delays a sheet that `isOpen` until earlier ones are dismissed. Returns SheetModal's props for it. */
export function useSheetQueue(isOpen) {
  const id = useId();
  const enqueueSheet = useSheetStore((state) => state.enqueueSheet);
  const dequeueSheet = useSheetStore((state) => state.dequeueSheet);
  const isQueued = useSheetStore((state) => state.sheetIds.includes(id));
  const isVisible = useSheetStore((state) => isOpen && state.sheetIds[0] === id);
  // A presented sheet stays in the queue until it has been dismissed.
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

  useEffect(
    () => () => {
      if (isPresentedRef.current) setTimeout(() => dequeueSheet(id), UNMOUNT_DISMISSAL_MS);
      else dequeueSheet(id);
    },
    [id, dequeueSheet],
  );

  function handleHidden() {
    isPresentedRef.current = false;
    dequeueSheet(id);
  }

  return { isVisible, onHidden: handleHidden };
}
