import { EQUIPMENT_LABELS, EQUIPMENT_PRESETS, findEquipmentPreset } from '@kilomile/domain';
import { ChipGroup, SegmentedControl } from '../../../components/index.js';

const PRESET_OPTIONS = [
  { value: 'bodyweight', label: 'Bodyweight' },
  { value: 'home', label: 'Home' },
  { value: 'gym', label: 'Full gym' },
];

export function EquipmentField({ value, onChange }) {
  return (
    <>
      <SegmentedControl
        label="Equipment preset"
        options={PRESET_OPTIONS}
        value={findEquipmentPreset(value)}
        onChange={(preset) => onChange(EQUIPMENT_PRESETS[preset])}
      />
      <ChipGroup labelsByValue={EQUIPMENT_LABELS} values={value} onChange={onChange} />
    </>
  );
}
