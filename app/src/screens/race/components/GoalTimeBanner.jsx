import { describeUnusedGoalTime } from '@kilomile/domain';
import { Banner } from '../../../components/index.js';
import { useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

/** Renders nothing unless the goal time is too far from the prediction to set the pace. */
export function GoalTimeBanner({ raceGoal }) {
  const { thresholdPaceSecPerKm, source } = useRunZones(useToday());
  const description = describeUnusedGoalTime(raceGoal, thresholdPaceSecPerKm);
  if (!description) return null;

  const { isAmbitious, title, message } = description;
  return (
    <Banner
      icon={isAmbitious ? 'trending-up' : 'rocket'}
      color={isAmbitious ? 'lift' : 'success'}
      title={title}
      message={source === 'level' ? `${message} A recent 5K time would sharpen this.` : message}
    />
  );
}
