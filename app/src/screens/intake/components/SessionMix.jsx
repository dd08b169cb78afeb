import { explainSessionLimit, formatCount, getPlannedCounts } from '@kilomile/domain';
import { AppText, Note, Pill, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { usePlannedAerobicNouns } from '../usePlannedAerobicNouns.js';

/** What a week planned from `answers` holds, and why if that is less than they ask for. */
export function SessionMix({ answers }) {
  const today = useToday();
  const nouns = usePlannedAerobicNouns(answers);
  const { liftCount, runCount } = getPlannedCounts(answers, today);
  const limit = explainSessionLimit(answers, today);
  const lifts = formatCount(liftCount, 'lift');
  const runs = formatCount(runCount, nouns.session);
  const prefix = (answers.liftsPerWeek ?? answers.runsPerWeek) === null ? 'Room for' : 'You’ll get';

  return (
    <>
      <Row isWrapping accessible role="status" aria-label={`${prefix} ${lifts}, ${runs}`}>
        <AppText variant="caption" color="textSecondary">
          {prefix}
        </AppText>
        {liftCount > 0 && <Pill icon="barbell" label={lifts} />}
        {runCount > 0 && <Pill icon="footsteps" color="run" label={runs} />}
      </Row>
      {limit && (
        <Note icon="warning" color="run">
          {limit}
        </Note>
      )}
    </>
  );
}
