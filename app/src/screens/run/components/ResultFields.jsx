import { useController } from 'react-hook-form';
import { DistanceField, DurationField, FormField } from '../../../components/index.js';

export function ResultFields({ control, distanceUnit }) {
  // The pace error belongs to the time, so a new distance must validate the time again.
  const { field, fieldState } = useController({
    control,
    name: 'actualKm',
    rules: { deps: 'actualSec' },
  });

  return (
    <>
      <DistanceField
        label="Distance"
        distanceUnit={distanceUnit}
        selectTextOnFocus
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormField as={DurationField} control={control} name="actualSec" label="Time" />
    </>
  );
}
