import { useErrorStore } from '../../stores/AppContext.js';
import { ErrorSheet } from './ErrorSheet.jsx';
import { useSheetQueue } from './useSheetQueue.js';

/** Shows the current error while no other sheet is open. */
export function RootErrorSheet() {
  const hasError = useErrorStore((state) => state.report !== null);
  return <ErrorSheet {...useSheetQueue(hasError)} />;
}
