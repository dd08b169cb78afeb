import { useActivitySheet } from '../../activities/useActivitySheet.jsx';
import { AddSessionSheet } from './AddSessionSheet.jsx';

/** The AddSessionSheet, and the activity form that its "Other" leads to. */
export function AddTrainingSheets(sheetProps) {
  const { activitySheet, addActivity } = useActivitySheet();

  return (
    <>
      <AddSessionSheet {...sheetProps} onAddActivity={addActivity} />
      {activitySheet}
    </>
  );
}
