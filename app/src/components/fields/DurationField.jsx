import { joinDuration, splitDuration } from '@kilomile/domain';
import { CompoundNumberField } from './CompoundNumberField.jsx';

const PARTS = [
  { name: 'hours', unit: 'h' },
  { name: 'minutes', unit: 'min', limit: 60 },
  { name: 'seconds', unit: 'sec', limit: 60 },
];

/** `value` is in seconds. Number pads have no colon, so each part has its own input. */
export function DurationField(fieldProps) {
  return (
    <CompoundNumberField
      parts={PARTS}
      splitValue={splitDuration}
      joinParts={joinDuration}
      {...fieldProps}
    />
  );
}
