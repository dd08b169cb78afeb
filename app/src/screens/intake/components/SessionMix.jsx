import { countWeeklySessions, formatCount } from '@kilomile/domain';
import { AppText, Pill, Row } from '../../../components/index.js';

export function SessionMix({ answers }) {
  const { liftCount, runCount } = countWeeklySessions(answers);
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
