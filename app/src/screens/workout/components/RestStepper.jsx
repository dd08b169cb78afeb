import { MAX_REST_SEC, MIN_REST_SEC, REST_STEP_SEC, formatDuration } from '@kilomile/domain';
import { Stepper } from '../../../components/index.js';

export function RestStepper({ value, onChange }) {
  return (
    <Stepper
      label="rest"
      value={value}
      min={MIN_REST_SEC}
      max={MAX_REST_SEC}
      step={REST_STEP_SEC}
      formatValue={formatDuration}
      onChange={onChange}
    />
  );
}
