import { convertToKg } from '@kilomile/domain';
import { NumberField } from './NumberField.jsx';

/** `value` is in kilograms, whatever `weightUnit` it is typed in. */
export function WeightField({ weightUnit, ...fieldProps }) {
  return <NumberField unit={weightUnit} unitSize={convertToKg(1, weightUnit)} {...fieldProps} />;
}
