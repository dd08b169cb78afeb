import {
  createObjectSchema,
  dateSchema,
  effortSchema,
  formatCount,
  getWorkoutCompletion,
} from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, EffortPicker, FormField, Note } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useToday } from '../../../hooks/useToday.js';
import { DayField } from '../../calendar/components/DayField.jsx';
import { useWorkoutValue } from '../WorkoutContext.js';

const formSchema = createObjectSchema({ effort: effortSchema, date: dateSchema });
// An imported workout has no effort, and needs none for its day to be corrected.
const correctionSchema = formSchema.shape({ effort: effortSchema.nullable() });

function describeUncheckedSets({ session, setLogs }) {
  const { remainingCount } = getWorkoutCompletion(session, setLogs);
  if (session.state !== 'inProgress' || remainingCount === 0) return null;
  if (setLogs.length === 0) return 'No sets are checked, so this counts as done as planned.';
  return `${formatCount(remainingCount, 'unchecked set')} won’t be logged.`;
}

export function EffortForm({ session, isDisabled, onSave }) {
  const today = useToday();
  const uncheckedSetsText = useWorkoutValue(describeUncheckedSets);
  const { effort, logState } = session;
  const { control, handleSubmit } = useForm({
    resolver: createResolver(session.state === 'done' ? correctionSchema : formSchema),
    defaultValues: { effort, date: logState === 'none' ? today : session.date },
  });
  const [submitForm] = useAsyncAction(handleSubmit((values) => onSave(values)));

  return (
    <>
      <FormField as={EffortPicker} control={control} name="effort" />
      <FormField as={DayField} control={control} name="date" label="Done on" />
      {uncheckedSetsText && <Note>{uncheckedSetsText}</Note>}
      <Button label="Save workout" isDisabled={isDisabled} onPress={submitForm} />
    </>
  );
}
