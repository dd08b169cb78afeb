import { LEVEL_LABELS } from '@kilomile/domain';
import { FormField, SectionLabel, WeightField } from '../../../components/index.js';
import { EquipmentField } from '../../calendar/components/EquipmentField.jsx';
import { ChoiceList } from '../components/ChoiceList.jsx';

const LEVEL_OPTIONS = [
  { value: 'beginner', icon: 'leaf', subtitle: 'New to it, or back after a break' },
  { value: 'intermediate', icon: 'barbell', subtitle: 'Six months or more of lifting' },
  { value: 'advanced', icon: 'trophy', subtitle: 'Years of steady training' },
].map((option) => ({ ...option, title: LEVEL_LABELS[option.value] }));

export function LiftingStep({ form: { control }, answers }) {
  // A typed weight stays in view, because an invalid one blocks the step.
  const hasDumbbellField =
    answers.equipment.includes('dumbbells') || answers.maxDumbbellKg !== null;

  return (
    <>
      <FormField
        as={ChoiceList}
        control={control}
        name="liftLevel"
        label="Lifting level"
        options={LEVEL_OPTIONS}
      />
      <SectionLabel>Equipment you can use</SectionLabel>
      <FormField as={EquipmentField} control={control} name="equipment" />
      {hasDumbbellField && (
        <FormField
          as={WeightField}
          control={control}
          name="maxDumbbellKg"
          label="Heaviest dumbbell (optional)"
          hint="Nothing heavier is planned. You’ll add reps or a harder exercise instead."
          weightUnit={answers.weightUnit}
        />
      )}
    </>
  );
}
