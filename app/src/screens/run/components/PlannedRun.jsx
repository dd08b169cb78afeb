import { WORKOUT_TYPES, calculateRunFuel, listRunStats } from '@kilomile/domain';
import { AppText, Banner, Note } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useSessionStatus } from '../../calendar/useSessionStatus.js';
import { RaceDayCard } from '../../race/components/RaceDayCard.jsx';
import { RunButtons } from './RunButtons.jsx';
import { RunCard } from './RunCard.jsx';
import { StepChart } from './StepChart.jsx';
import { StepList } from './StepList.jsx';

const NOTES_BY_STATUS = {
  missed: 'Did it after all? Log it on the day you did.',
  skipped: 'You skipped this one. Logging it counts it as done.',
  madeUp: 'Another one that you logged that week counts in its place.',
  done: 'You marked this one done in your check-in. Log it to add its distance and time.',
};

/** A run without a result: its purpose and steps, and the ways to start or log it. */
export function PlannedRun({ run }) {
  const today = useToday();
  const { distanceUnit, raceGoal } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(today);
  const paceSettings = { thresholdPaceSecPerKm, distanceUnit };
  const isGoalRace = run.focus === 'race' && run.plannedDate === raceGoal?.date;
  const fuel = !isGoalRace && calculateRunFuel(run.runTarget);

  const note = NOTES_BY_STATUS[useSessionStatus(run)];

  return (
    <>
      <RunCard stats={listRunStats(run, paceSettings)}>
        <StepChart runTarget={run.runTarget} />
        <AppText color="textSecondary">{WORKOUT_TYPES[run.workoutType].purpose}</AppText>
        <RunButtons session={run} />
        {note && <Note>{note}</Note>}
      </RunCard>
      {isGoalRace ? (
        <RaceDayCard raceGoal={raceGoal} />
      ) : (
        <StepList run={run} paceSettings={paceSettings} />
      )}
      {fuel && (
        <Banner icon="water" color="success" title="Fuel for this run" message={fuel.text} />
      )}
    </>
  );
}
