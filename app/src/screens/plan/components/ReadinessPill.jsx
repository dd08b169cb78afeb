import { describeUnusedGoalTime } from '@kilomile/domain';
import { Pill } from '../../../components/index.js';
import { useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

export function ReadinessPill({ raceGoal, problems }) {
  const { thresholdPaceSecPerKm } = useRunZones(useToday());

  if (problems.length > 0) return <Pill icon="alert-circle" color="run" label="Off track" />;
  // Beside the goal time, "On track" would promise that time.
  if (describeUnusedGoalTime(raceGoal, thresholdPaceSecPerKm)?.isAmbitious)
    return <Pill icon="trending-up" label="Big goal" />;
  return <Pill icon="checkmark-circle" color="success" label="On track" />;
}
