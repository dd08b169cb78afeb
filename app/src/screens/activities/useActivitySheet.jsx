import { useServices } from '../../stores/AppContext.js';
import { useSheetState } from '../calendar/useSheetState.js';
import { ActivitySheet } from './components/ActivitySheet.jsx';
import { PlannedActivitySheets } from './components/PlannedActivitySheets.jsx';

/** Returns the `activitySheet` element, `openActivity(activity)` and `addActivity(date)`. */
export function useActivitySheet() {
  const { device } = useServices();
  const { isOpen, value, sheetKey, openSheet, closeSheet } = useSheetState();
  const Sheets = value?.plan ? PlannedActivitySheets : ActivitySheet;

  return {
    activitySheet: value && (
      <Sheets key={`activity ${sheetKey}`} isOpen={isOpen} activity={value} onClose={closeSheet} />
    ),
    openActivity: openSheet,
    addActivity: (date) => openSheet({ id: device.createId(), date }),
  };
}
