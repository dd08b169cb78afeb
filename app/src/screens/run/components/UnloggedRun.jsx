import { RideCard } from '../../activities/components/RideCard.jsx';
import { AdjustLink } from '../../calendar/components/AdjustLink.jsx';
import { PlannedRun } from './PlannedRun.jsx';

export function UnloggedRun({ run }) {
  return (
    <>
      {run.workoutType === 'ride' ? <RideCard session={run} /> : <PlannedRun run={run} />}
      <AdjustLink session={run} />
    </>
  );
}
