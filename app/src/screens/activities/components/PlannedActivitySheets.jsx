import { ACTIVITY_TYPE_LABELS, formatRelativeDay, summarizeActivity } from '@kilomile/domain';
import { useState } from 'react';
import { DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { getActivityAppearance } from '../activityAppearance.js';
import { useActivityActions } from '../useActivityActions.js';
import { ActivitySheet } from './ActivitySheet.jsx';

/** The options of a planned `activity`, and the form that they lead to. */
export function PlannedActivitySheets({ isOpen, activity, onClose }) {
  const today = useToday();
  const { logActivity, skipOccurrence, deletePlan } = useActivityActions();
  const [formActivity, setFormActivity] = useState(null);
  const { plan, ...occurrence } = activity;
  const isWeekly = plan.lastDate === null;
  const isDue = activity.date <= today;

  function closeAndRun(runAction) {
    onClose();
    runAction(activity);
  }

  const rows = [
    isDue && {
      icon: 'checkmark-circle',
      color: 'success',
      title: 'Done as planned',
      onPress: () => closeAndRun(logActivity),
    },
    isDue && {
      icon: 'time',
      title: 'Done, with changes',
      onPress: () => setFormActivity(occurrence),
    },
    activity.date >= today && {
      icon: 'create',
      title: 'Change the plan',
      onPress: () => setFormActivity(activity),
    },
    isWeekly && {
      icon: 'play-skip-forward',
      title: 'Skip this one',
      onPress: () => closeAndRun(skipOccurrence),
    },
    {
      icon: 'trash',
      color: 'danger',
      titleColor: 'danger',
      title: isWeekly ? 'Stop repeating' : 'Remove',
      onPress: () => closeAndRun(deletePlan),
    },
  ];

  return (
    <>
      <Sheet
        isOpen={isOpen && !formActivity}
        {...getActivityAppearance(activity)}
        title={ACTIVITY_TYPE_LABELS[activity.type]}
        subtitle={`${formatRelativeDay(activity.date, today)} · ${summarizeActivity(activity)}`}
        onClose={onClose}
      >
        <DividedList>
          {rows.filter(Boolean).map((row) => (
            <ListRow key={row.title} {...row} trailing={null} />
          ))}
        </DividedList>
      </Sheet>
      {formActivity && <ActivitySheet isOpen={isOpen} activity={formActivity} onClose={onClose} />}
    </>
  );
}
