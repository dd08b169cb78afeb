import { formatLongDate, getSessionTitle, hasRunResult } from '@kilomile/domain';
import { Button, Screen, ScreenHeader } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { LoggedRun } from './components/LoggedRun.jsx';
import { NoRunCard } from './components/NoRunCard.jsx';
import { PlannedRun } from './components/PlannedRun.jsx';
import { RunList } from './components/RunList.jsx';
import { RunPill } from './components/RunPill.jsx';
import { RunZonesCard } from './components/RunZonesCard.jsx';
import { UpcomingPlanPrompt } from './components/UpcomingPlanPrompt.jsx';
import { useRuns } from './useRuns.js';

/** Shows the run `route.params.sessionId`; without it, today's run or else the next. */
export function RunScreen({ navigation, route }) {
  const today = useToday();
  const { run, isThisWeek, otherWeekRuns, recentRuns } = useRuns(route.params?.sessionId);
  const showRun = ({ id }) => navigation.setParams({ sessionId: id });
  const logUnplannedRun = () => navigation.navigate('RunLog', { date: today, focus: 'easy' });

  const header = (
    <ScreenHeader
      overline={formatLongDate(run?.date ?? today)}
      title={run ? getSessionTitle(run) : 'Run'}
    >
      {run && <RunPill run={run} />}
    </ScreenHeader>
  );

  // The key resets the scroll position when another run is chosen from the lists.
  return (
    <Screen key={run?.id} header={header} isRefreshable>
      {!run && <NoRunCard onLogRun={logUnplannedRun} />}
      {run && (hasRunResult(run) ? <LoggedRun run={run} /> : <PlannedRun run={run} />)}
      <RunZonesCard />
      <RunList
        title={isThisWeek ? 'This week' : 'Next week'}
        runs={otherWeekRuns}
        onSelect={showRun}
      />
      <RunList title="Recent results" runs={recentRuns} onSelect={showRun} />
      {run && (
        <Button
          label="Log an unplanned run"
          icon="add"
          variant="secondary"
          onPress={logUnplannedRun}
        />
      )}
      <UpcomingPlanPrompt />
    </Screen>
  );
}
