import { SectionLabel, SegmentedControl } from '@kilomile/app/src/components/index.js';
import { useDevStore } from './devStore.js';

/** `name` is a field of the dev store, and `valuesByLabel` its choices. */
export function DevSetting({ label, name, valuesByLabel, onUpdate }) {
  const currentValue = useDevStore((state) => state[name]);
  const options = Object.entries(valuesByLabel).map(([optionLabel, value]) => ({
    label: optionLabel,
    value,
  }));

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <SegmentedControl
        label={label}
        options={options}
        value={currentValue}
        onChange={(value) => onUpdate({ [name]: value })}
      />
    </>
  );
}
