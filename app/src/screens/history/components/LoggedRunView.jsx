import { formatLongHistoryDate, getSessionTitle } from '@kilomile/domain';
import { Screen, ScreenHeader } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { LoggedRun } from '../../run/components/LoggedRun.jsx';
import { RideCard } from '../../run/components/RideCard.jsx';

/** The result of `run`, or of the ride that took its place. */
export function LoggedRunView({ run }) {
  const today = useToday();
  const runLog = useRecord('runLog', run.id);
  const header = (
    <ScreenHeader
      overline={formatLongHistoryDate(run.date, today)}
      title={getSessionTitle(runLog ?? run)}
      hasBackButton
    />
  );

  return (
    <Screen header={header}>
      {runLog ? <LoggedRun run={run} runLog={runLog} /> : <RideCard session={run} />}
    </Screen>
  );
}
