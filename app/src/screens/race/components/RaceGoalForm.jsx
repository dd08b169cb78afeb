import { createRaceGoalSchema, getRaceDateRange } from '@kilomile/domain';
import { useController, useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import {
  Button,
  ConfirmSheet,
  DurationField,
  FormField,
  Note,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { useReadinessProblems } from '../useReadinessProblems.js';
import { DistancePicker } from './DistancePicker.jsx';
import { FinishEstimate } from './FinishEstimate.jsx';
import { GoalTimeBanner } from './GoalTimeBanner.jsx';
import { MonthCalendar } from './MonthCalendar.jsx';
import { PhaseTimeline } from './PhaseTimeline.jsx';
import { ReadinessProblems } from './ReadinessProblems.jsx';

const NEW_RACE_GOAL = { distance: 'tenK', date: null, goalTimeSec: null };

export function RaceGoalForm({ closesOnSave = false }) {
  const today = useToday();
  const { raceGoal: savedGoal } = useProfile();
  const updateProfile = useUpdateProfile();
  const schema = createRaceGoalSchema(today);
  const { control, formState, handleSubmit } = useForm({
    resolver: createResolver(schema),
    defaultValues: savedGoal?.date > today ? savedGoal : NEW_RACE_GOAL,
  });
  const { field: distance } = useController({
    control,
    name: 'distance',
    rules: { deps: 'goalTimeSec' },
  });
  const { discardSheetProps, leaveScreen } = useDiscardGuard(formState.isDirty);
  const values = useWatch({ control });
  const chosenGoal = values.date > today ? values : null;
  const problems = useReadinessProblems(chosenGoal);
  const hasProblems = problems?.length > 0;
  const isGoalTimeValid = schema.omit(['date']).isValidSync(values);
  const goalTimeError = formState.errors.goalTimeSec?.message;

  const [saveGoal, isSaving] = useAsyncAction(async (raceGoal) => {
    const isSaved = await updateProfile({ raceGoal });
    if (!isSaved) return;
    showToast('Race goal saved');
    if (closesOnSave) leaveScreen();
  });

  // On a small phone the problems are below the calendar, so the footer summarizes them.
  const footer = (
    <>
      {goalTimeError && (
        <Note icon="alert-circle" color="danger">
          Check your goal time, under the calendar.
        </Note>
      )}
      {hasProblems && (
        <Note icon="warning" color="run">
          {`${problems[0].title}.`}
        </Note>
      )}
      {problems?.length === 0 && !goalTimeError && (
        <Note icon="checkmark-circle" color="success">
          You have time to train for this distance.
        </Note>
      )}
      <Button
        label={hasProblems ? 'Save anyway' : 'Save race goal'}
        isLoading={isSaving}
        onPress={handleSubmit(saveGoal)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader hasBackButton title="Choose your race" />} footer={footer}>
      <DistancePicker value={distance.value} onChange={distance.onChange} />
      <FormField
        as={MonthCalendar}
        control={control}
        name="date"
        label="Race day"
        {...getRaceDateRange(today)}
      />
      <FormField
        as={DurationField}
        control={control}
        name="goalTimeSec"
        label="Goal time (optional)"
        hint="Leave it empty to train for your predicted time."
      />
      {isGoalTimeValid && <GoalTimeBanner raceGoal={values} />}
      <ReadinessProblems problems={problems} />
      <FinishEstimate distance={values.distance} />
      {chosenGoal && <PhaseTimeline raceGoal={chosenGoal} />}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
