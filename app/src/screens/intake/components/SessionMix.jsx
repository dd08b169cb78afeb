import { countWeeklySessions, formatCount, omitPastRace } from '@kilomile/domain';
import { AppText, Pill, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

export function SessionMix({ answers }) {
  const today = useToday();
  const { liftCount, runCount } = countWeeklySessions(omitPastRace(answers, today));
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
