import {
  calculateRunFuel,
  describeRunSteps,
  getCalendarStatus,
  listRunStats,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Banner, Button, ListCard, ListRow, Note } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { RaceDayCard } from '../../race/components/RaceDayCard.jsx';
import { PaceText } from './PaceText.jsx';
import { RunCard } from './RunCard.jsx';
import { StepChart } from './StepChart.jsx';

const NOTES_BY_STATUS = {
  missed: 'Ran it after all? Log it on the day you did.',
  skipped: 'You skipped this run. Logging it counts it as done.',
  done: 'You marked this run done in your check-in. Log it to add its distance and time.',
};

/** A run without a result: its steps, and the way to log it. */
export function PlannedRun({ run }) {
  const navigation = useNavigation();
  const today = useToday();
  const { distanceUnit, raceGoal } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(today);
  const paceSettings = { thresholdPaceSecPerKm, distanceUnit };
  const isGoalRace = run.focus === 'race' && run.plannedDate === raceGoal?.date;
  const fuel = !isGoalRace && calculateRunFuel(run.runTarget);
  const note = NOTES_BY_STATUS[getCalendarStatus(run, today)];

  return (
    <>
      <RunCard stats={listRunStats(run, paceSettings)}>
        <StepChart runTarget={run.runTarget} />
        <Button
          label="Log this run"
          variant="run"
          onPress={() => navigation.navigate('RunLog', { sessionId: run.id })}
        />
        {note && <Note>{note}</Note>}
      </RunCard>
      {isGoalRace ? (
        <RaceDayCard raceGoal={raceGoal} />
      ) : (
        <ListCard>
          {describeRunSteps(run, paceSettings).map(({ title, detail, paceRange }) => (
            <ListRow
              key={title}
              accessible
              title={title}
              subtitle={detail}
              trailing={paceRange && <PaceText distanceUnit={distanceUnit}>{paceRange}</PaceText>}
            />
          ))}
        </ListCard>
      )}
      {fuel && (
        <Banner icon="water" color="success" title="Fuel for this run" message={fuel.text} />
      )}
    </>
  );
}
