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
  Field,
  FormField,
  Note,
  Screen,
  ScreenHeader,
  SegmentedControl,
  WeightField,
} from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useTargets } from '../../hooks/useTargets.js';
import { useToday } from '../../hooks/useToday.js';
import { TargetsPreview } from './components/TargetsPreview.jsx';
import { useTargetsEditor } from './useTargetsEditor.js';

const PACE_OPTIONS = ['Gentle', 'Steady', 'Fast'].map((label, value) => ({ value, label }));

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
  const preview = schema.isValidSync(values) ? previewWeightGoal(values, context) : null;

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
        <Field label="Pace">
          <FormField
            as={SegmentedControl}
            control={control}
            name="paceIndex"
            label="Pace"
            options={PACE_OPTIONS}
          />
        </Field>
      </Card>
      {preview && (
        <TargetsPreview
          targets={preview.targets}
          extraStats={[{ value: formatGoalDate(preview.date, today), label: 'you get there' }]}
        />
      )}
      <Note>
        Even the fast pace stays within a quarter of what you burn, so that you can still train and
        recover. The date moves with your weigh-ins.
      </Note>
      {profile.customTargets && <Note color="run">Saving replaces your own targets.</Note>}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
