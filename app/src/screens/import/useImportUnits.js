import { getDefaultUnits } from '@kilomile/domain';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';

/** Returns the athlete's units, also during the intake, when there is no profile yet. */
export function useImportUnits() {
  const { device } = useServices();
  const [intakeDraft] = useLocalValue('intakeDraft');
  const profile = useProfile();
  const localeUnits = getDefaultUnits(device.getMeasurementSystem());
  const { weightUnit, distanceUnit } = { ...localeUnits, ...intakeDraft, ...profile };
  return { weightUnit, distanceUnit };
}
