import { convertToKm } from '@kilomile/domain';
import { NumberField } from './NumberField.jsx';

/** `value` is in kilometres, whatever `distanceUnit` it is typed in. */
export function DistanceField({ distanceUnit, ...fieldProps }) {
  return (
    <NumberField unit={distanceUnit} unitSize={convertToKm(1, distanceUnit)} {...fieldProps} />
  );
}
