import { isRide } from '@kilomile/domain';
import { RideCard } from '../../activities/components/RideCard.jsx';
import { AdjustLink } from '../../calendar/components/AdjustLink.jsx';
import { StartRunButton } from '../../recording/components/StartRunButton.jsx';
import { PlannedRun } from './PlannedRun.jsx';

export function UnloggedRun({ run }) {
  return (
    <>
      {isRide(run) ? <RideCard session={run} /> : <PlannedRun run={run} />}
      {isRide(run) && run.state !== 'done' && (
        <StartRunButton session={run} label="Time this ride" variant="secondary" />
      )}
      <AdjustLink session={run} />
    </>
  );
}
