import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useErrorStore } from '../../stores/AppContext.js';
import { ErrorSheet } from './ErrorSheet.jsx';
import { SheetModal } from './SheetModal.jsx';
import { ToastHost } from './ToastHost.jsx';
import { useSheetQueue } from './useSheetQueue.js';

/**
 * A screen's bottom sheet, with `title`, `subtitle`, `icon`, `color`, `footer` and `onClose`.
 * It waits for another sheet to close, and hides while its screen is covered. For a virtualised
 * list, set `isTall` and turn `isScrollable` off.
 */
export function Sheet({ isOpen, ...modalProps }) {
  const isFocused = useIsFocused();
  const { isVisible, onHidden } = useSheetQueue(isOpen && isFocused);
  const hasError = useErrorStore((state) => state.report !== null);

  // Most of a screen's sheets are never opened, and would slow each of its renders.
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  // The root's toasts and Error sheet cannot appear above a modal, so an open sheet has its own.
  const overlay = isVisible && (
    <>
      <ToastHost />
      {hasError && <ErrorSheet isVisible />}
    </>
  );

  return <SheetModal isVisible={isVisible} onHidden={onHidden} overlay={overlay} {...modalProps} />;
}
