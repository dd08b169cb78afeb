import { isAvailableDay } from '@kilomile/domain';
import { Card } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { RoutineShortcuts } from '../../routines/components/RoutineShortcuts.jsx';
import { useRoutines } from '../../routines/useRoutines.js';
import { RecoveryCheck } from '../../streak/components/RecoveryCheck.jsx';

/** Without a plan, the profile's training days decide between routines and the recovery check. */
export function UnplannedDay({ today }) {
  const profile = useProfile();
  const routines = useRoutines();
  if (isAvailableDay(profile, today)) return routines.length > 0 && <RoutineShortcuts />;

  return (
    <Card>
      <RecoveryCheck date={today} />
    </Card>
  );
}
