import {
  createWeightGoalFormSchema,
  createWeightGoalFormValues,
  findWeightGoal,
  formatGoalDate,
  formatWeight,
  previewWeightGoal,
} from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  Card,
  ConfirmSheet,
  FormField,
  Note,
  Screen,
  ScreenHeader,
  SectionLabel,
  WeightField,
} from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useTargets } from '../../hooks/useTargets.js';
import { useToday } from '../../hooks/useToday.js';
import { PacePicker } from './components/PacePicker.jsx';
import { TargetsPreview } from './components/TargetsPreview.jsx';
import { useTargetsEditor } from './useTargetsEditor.js';

/** The route's `trendKg` is the weight that the goal starts from. */
export function WeightGoalScreen({ route }) {
  const { trendKg } = route.params;
  const today = useToday();
  const profile = useProfile();
  const context = { profile, targets: useTargets(), today, trendKg };
  const schema = createWeightGoalFormSchema(context);
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(schema),
    context: profile,
    defaultValues: createWeightGoalFormValues(profile),
  });
  const { saveChanges, discardSheetProps } = useTargetsEditor(formState.isDirty);

  const values = useWatch({ control });
  const isValid = schema.isValidSync(values);
  const previewPace = (paceIndex) =>
    isValid ? previewWeightGoal({ ...values, paceIndex }, context) : null;
  const preview = previewPace(values.paceIndex);

  const footer = (
    <>
      <Button
        label="Save goal"
        onPress={handleSubmit(() => saveChanges(preview.changes, 'Goal weight saved'))}
      />
      {findWeightGoal(profile) && (
        <Button
          label="Remove goal weight"
          variant="dangerText"
          isCompact
          onPress={() =>
            saveChanges({ goal: 'maintain', weightGoal: null }, 'Your goal is now Maintain')
          }
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Goal weight" hasBackButton />} footer={footer}>
      <Card>
        <FormField
          as={WeightField}
          control={control}
          name="weightKg"
          label="I want to weigh"
          weightUnit={profile.weightUnit}
          hint={`Your trend is ${formatWeight(trendKg, profile.weightUnit)} now.`}
        />
      </Card>
      <SectionLabel>Pace</SectionLabel>
      <FormField as={PacePicker} control={control} name="paceIndex" previewPace={previewPace} />
      {preview && (
        <TargetsPreview
          targets={preview.targets}
          extraStats={[{ value: formatGoalDate(preview.date, today), label: 'you get there' }]}
        />
      )}
      {preview?.date && <Note>The date moves with your weigh-ins.</Note>}
      {profile.customTargets && (
        <Note icon="warning-outline">Saving replaces your own targets.</Note>
      )}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
