import { DistanceField, Field, SegmentedControl } from '../../../components/index.js';
import { RACE_OPTIONS } from './raceOptions.js';

export function RaceDistanceField({ value, onChange, ...fieldProps }) {
  return (
    <>
      <Field label="A recent race or hard run">
        <SegmentedControl label="Race" options={RACE_OPTIONS} value={value} onChange={onChange} />
      </Field>
      <DistanceField label="Distance" value={value} onChange={onChange} {...fieldProps} />
    </>
  );
}
