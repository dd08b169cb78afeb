import { convertToCm, convertToFeetAndInches } from '@kilomile/domain';
import { CompoundNumberField, NumberField } from '../../../components/index.js';

const IMPERIAL_PARTS = [
  { name: 'feet', unit: 'ft' },
  { name: 'inches', unit: 'in', limit: 12 },
];

/** `value` is in centimeters, whatever `heightUnit` it is typed in. */
export function HeightField({ heightUnit, ...fieldProps }) {
  if (heightUnit === 'cm') return <NumberField unit="cm" {...fieldProps} />;
  return (
    <CompoundNumberField
      parts={IMPERIAL_PARTS}
      splitValue={convertToFeetAndInches}
      joinParts={convertToCm}
      {...fieldProps}
    />
  );
}
