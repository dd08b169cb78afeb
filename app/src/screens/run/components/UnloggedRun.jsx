import { isRide } from '@kilomile/domain';
import { AdjustLink } from '../../calendar/components/AdjustLink.jsx';
import { PlannedRun } from './PlannedRun.jsx';
import { RideCard } from './RideCard.jsx';

export function UnloggedRun({ run }) {
  return (
    <>
      {isRide(run) ? <RideCard session={run} /> : <PlannedRun run={run} />}
      <AdjustLink session={run} />
    </>
  );
}
