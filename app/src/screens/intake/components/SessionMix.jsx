import { formatCount, getSessionCounts } from '@kilomile/domain';
import { AppText, Pill, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

export function SessionMix({ answers }) {
  const today = useToday();
  const raceGoal = answers.raceGoal?.date >= today ? answers.raceGoal : null;
  const { liftCount, runCount } = getSessionCounts({ ...answers, raceGoal });
  const lifts = formatCount(liftCount, 'lift');
  const runs = formatCount(runCount, 'run');

  return (
    <Row isWrapping accessible role="status" aria-label={`Room for ${lifts}, ${runs}`}>
      <AppText variant="caption" color="textSecondary">
        Room for
      </AppText>
      {liftCount > 0 && <Pill icon="barbell" label={lifts} />}
      {runCount > 0 && <Pill icon="footsteps" color="run" label={runs} />}
    </Row>
  );
}
