import { calculatePlannedPace, calculateRunPace, formatPaceWithUnit } from '@kilomile/domain';
import { useWatch } from 'react-hook-form';
import { AppText, ListCard, ListRow } from '../../../components/index.js';

/** The average pace of the form's distance and time, as they are typed. */
export function PaceReadout({ control, runTarget, distanceUnit }) {
  const [actualKm, actualSec] = useWatch({ control, name: ['actualKm', 'actualSec'] });
  const pace = calculateRunPace({ distanceKm: actualKm, durationSec: actualSec });
  const targetPace = runTarget && formatPaceWithUnit(calculatePlannedPace(runTarget), distanceUnit);

  return (
    <ListCard>
      <ListRow
        icon="speedometer"
        color="run"
        title="Average pace"
        subtitle={targetPace && `Target ${targetPace}`}
        trailing={
          <AppText variant="figure" color={pace ? 'text' : 'textSecondary'} aria-live="polite">
            {pace ? formatPaceWithUnit(pace, distanceUnit) : `– /${distanceUnit}`}
          </AppText>
        }
      />
    </ListCard>
  );
}
