import {
  EQUIPMENT_LABELS,
  EQUIPMENT_PRESETS,
  LEVEL_LABELS,
  findEquipmentPreset,
} from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { ChipGroup, FormField, SectionLabel, SegmentedControl } from '../../../components/index.js';
import { ChoiceList } from '../components/ChoiceList.jsx';

const LEVEL_OPTIONS = [
  { value: 'beginner', icon: 'leaf', subtitle: 'New to it, or back after a break' },
  { value: 'intermediate', icon: 'barbell', subtitle: 'Six months or more of lifting' },
  { value: 'advanced', icon: 'trophy', subtitle: 'Years of steady training' },
].map((option) => ({ ...option, title: LEVEL_LABELS[option.value] }));

const PRESET_OPTIONS = [
  { value: 'bodyweight', label: 'Bodyweight' },
  { value: 'home', label: 'Home' },
  { value: 'gym', label: 'Full gym' },
];

export function LiftingStep({ form: { control } }) {
  const { field: equipment } = useController({ control, name: 'equipment' });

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
      <SegmentedControl
        label="Equipment preset"
        options={PRESET_OPTIONS}
        value={findEquipmentPreset(equipment.value)}
        onChange={(preset) => equipment.onChange(EQUIPMENT_PRESETS[preset])}
      />
      <ChipGroup
        labelsByValue={EQUIPMENT_LABELS}
        values={equipment.value}
        onChange={equipment.onChange}
      />
    </>
  );
}
