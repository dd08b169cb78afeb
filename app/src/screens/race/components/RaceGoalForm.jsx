import { yupResolver } from '@hookform/resolvers/yup';
import { createRaceGoalSchema, getRaceDateRange } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FormField,
  Note,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { useReadinessProblems } from '../useReadinessProblems.js';
import { DistancePicker } from './DistancePicker.jsx';
import { FinishEstimate } from './FinishEstimate.jsx';
import { MonthCalendar } from './MonthCalendar.jsx';
import { PhaseTimeline } from './PhaseTimeline.jsx';
import { ReadinessProblems } from './ReadinessProblems.jsx';

const NEW_RACE_GOAL = { distance: 'tenK', date: null };

export function RaceGoalForm({ onSaved }) {
  const today = useToday();
  const { raceGoal: savedGoal } = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(createRaceGoalSchema(today)),
    defaultValues: savedGoal?.date > today ? savedGoal : NEW_RACE_GOAL,
  });
  const values = useWatch({ control });
  const chosenGoal = values.date > today ? values : null;
  const problems = useReadinessProblems(chosenGoal);

  const [saveGoal, isSaving] = useAsyncAction(async (raceGoal) => {
    const isSaved = await updateProfile({ raceGoal });
    if (!isSaved) return;
    showToast('Race goal saved');
    onSaved?.();
  });

  // On a small phone the problems are below the calendar, so the footer repeats the verdict.
  const footer = (
    <>
      {problems.length > 0 && (
        <Note icon="warning" color="run">
          You may not be ready in time. See why above.
        </Note>
      )}
      {chosenGoal && problems.length === 0 && (
        <Note icon="checkmark-circle" color="success">
          You have the time to get ready.
        </Note>
      )}
      <Button
        label={problems.length > 0 ? 'Save anyway' : 'Save race goal'}
        isLoading={isSaving}
        onPress={handleSubmit(saveGoal)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader hasBackButton title="Choose your race" />} footer={footer}>
      <FormField as={DistancePicker} control={control} name="distance" />
      <FormField
        as={MonthCalendar}
        control={control}
        name="date"
        label="Race day"
        {...getRaceDateRange(today)}
      />
      <ReadinessProblems problems={problems} />
      <FinishEstimate distance={values.distance} />
      {chosenGoal && <PhaseTimeline raceGoal={chosenGoal} />}
    </Screen>
  );
}
