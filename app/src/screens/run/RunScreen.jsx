import { formatLongDate, formatRelativeWeek, getSessionTitle } from '@kilomile/domain';
import { Button, Screen, ScreenHeader } from '../../components/index.js';
import { useHasCurrentPlan } from '../../hooks/usePlan.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { SessionList } from '../calendar/components/SessionList.jsx';
import { PlanOffer } from '../plan/components/PlanOffer.jsx';
import { StartRunButton } from '../recording/components/StartRunButton.jsx';
import { LoggedRun } from './components/LoggedRun.jsx';
import { NoRunCard } from './components/NoRunCard.jsx';
import { RunPill } from './components/RunPill.jsx';
import { RunZonesCard } from './components/RunZonesCard.jsx';
import { RunZonesLink } from './components/RunZonesLink.jsx';
import { UnloggedRun } from './components/UnloggedRun.jsx';
import { useRuns } from './useRuns.js';

/** Shows the run `route.params.sessionId`; without it, today's run or else the next. */
export function RunScreen({ navigation, route }) {
  const today = useToday();
  const { run, startDate, otherWeekRuns, recentRuns } = useRuns(route.params?.sessionId);
  const runLog = useRecord('runLog', run?.id);
  const hasCurrentPlan = useHasCurrentPlan();
  const logUnplannedRun = () => navigation.navigate('RunLog', { date: today, focus: 'easy' });

  const header = (
    <ScreenHeader
      overline={formatLongDate(run?.date ?? today)}
      title={run ? getSessionTitle(runLog ?? run) : 'Run'}
    >
      {run && <RunPill run={run} />}
    </ScreenHeader>
  );

  // The key resets the scroll position when another run is chosen from the lists.
  return (
    <Screen key={run?.id} header={header} isRefreshable>
      {!run && <NoRunCard onLogRun={logUnplannedRun} />}
      {run && (runLog ? <LoggedRun run={run} runLog={runLog} /> : <UnloggedRun run={run} />)}
      {!hasCurrentPlan && <PlanOffer part="runs" />}
      {!run && <RunZonesCard />}
      <SessionList title={formatRelativeWeek(startDate, today)} sessions={otherWeekRuns} />
      <SessionList title="Recent results" sessions={recentRuns} />
      {run && (
        <>
          <RunZonesLink />
          <StartRunButton label="Start a free run" variant="secondary" />
          <Button
            label="Log an unplanned run"
            icon="add"
            variant="secondary"
            onPress={logUnplannedRun}
          />
        </>
      )}
    </Screen>
  );
}
