import {
  activityFormSchema,
  addDays,
  createActivityPlan,
  formatLongDate,
  formatWeekday,
  getActivityFormValues,
  getActivityTitle,
  isHardActivity,
} from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import {
  Button,
  EffortPicker,
  Field,
  FormField,
  Note,
  NumberField,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useToday } from '../../../hooks/useToday.js';
import { DayField } from '../../calendar/components/DayField.jsx';
import { getActivityAppearance } from '../activityAppearance.js';
import { useActivityActions } from '../useActivityActions.js';
import { ActivityTypeField } from './ActivityTypeField.jsx';
import { PlannedWalkRow } from './PlannedWalkRow.jsx';

const STATE_OPTIONS = [
  { value: true, label: 'I did it' },
  { value: false, label: 'Plan it' },
];
const MAX_PLANNED_DAY_COUNT = 365;

/** Logs, plans or edits `activity`: an entry of `listActivities`, or a new `{ id, date }`. */
export function ActivitySheet({ isOpen, activity, onClose }) {
  const today = useToday();
  const { logActivity, deleteLog, savePlan } = useActivityActions();
  const { control, handleSubmit, setValue } = useForm({
    resolver: createResolver(activityFormSchema),
    defaultValues: getActivityFormValues(activity, today),
  });
  const { type, date, effort, isDone } = useWatch({ control });
  const isNew = activity.type === undefined;
  const dateRange = isDone
    ? {}
    : { minDate: today, maxDate: addDays(today, MAX_PLANNED_DAY_COUNT) };

  function changeState(nextIsDone) {
    setValue('isDone', nextIsDone);
    setValue('date', today);
  }

  const [saveValues] = useAsyncAction(async (values) => {
    const isSaved = values.isDone
      ? await logActivity(activity, values)
      : await savePlan(createActivityPlan(activity, values), activity.plan);
    if (isSaved) onClose();
  });
  const [deleteAndClose] = useAsyncAction(async () => {
    if (await deleteLog(activity)) onClose();
  });

  const footer = (
    <>
      <Button label="Save" isDisabled={!isOpen} onPress={handleSubmit(saveValues)} />
      {activity.state === 'done' && (
        <Button isCompact label="Delete activity" variant="dangerText" onPress={deleteAndClose} />
      )}
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      {...getActivityAppearance({ ...activity, type })}
      title={isNew ? 'Add an activity' : getActivityTitle({ ...activity, type })}
      subtitle={formatLongDate(date)}
      footer={footer}
      onClose={onClose}
    >
      {isNew && (
        <SegmentedControl
          label="Done or planned"
          options={STATE_OPTIONS}
          value={isDone}
          onChange={changeState}
        />
      )}
      {!activity.session && <FormField as={ActivityTypeField} control={control} name="type" />}
      {isNew && isDone && type === 'walk' && <PlannedWalkRow date={date} onLeave={onClose} />}
      <FormField as={NumberField} control={control} name="durationMin" label="Minutes" isInteger />
      <Field label={isDone ? 'How hard was it?' : 'How hard will it be?'}>
        <FormField as={EffortPicker} control={control} name="effort" />
      </Field>
      <FormField as={DayField} control={control} name="date" {...dateRange} />
      {!isDone && (
        <FormField
          as={SwitchRow}
          control={control}
          name="isWeekly"
          title="Every week"
          subtitle={`Repeats each ${formatWeekday(date)}`}
        />
      )}
      {isHardActivity({ effort }) && <Note>This counts as a hard day for your recovery.</Note>}
    </Sheet>
  );
}
