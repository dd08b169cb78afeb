import { formatLongDate, formatRelativeWeek, getSessionTitle } from '@kilomile/domain';
import { ListCard, Screen, ScreenHeader, SectionLabel } from '../../components/index.js';
import { useHasCurrentPlan } from '../../hooks/usePlan.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { SessionLink } from '../calendar/components/SessionLink.jsx';
import { SessionList } from '../calendar/components/SessionList.jsx';
import { PlanOffer } from '../plan/components/PlanOffer.jsx';
import { LoggedRun } from './components/LoggedRun.jsx';
import { NoRunCard } from './components/NoRunCard.jsx';
import { RunButtons } from './components/RunButtons.jsx';
import { RunLinks } from './components/RunLinks.jsx';
import { RunPill } from './components/RunPill.jsx';
import { UnloggedRun } from './components/UnloggedRun.jsx';
import { WeekDistance } from './components/WeekDistance.jsx';
import { useRuns } from './useRuns.js';

/** Shows the run `route.params.sessionId`; without it, today's run or else the next. */
export function RunScreen({ route }) {
  const today = useToday();
  const { run, startDate, week, otherWeekRuns, recentRuns } = useRuns(route.params?.sessionId);
  const runLog = useRecord('runLog', run?.id);
  const hasCurrentPlan = useHasCurrentPlan();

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
      {!run && <NoRunCard />}
      {run && (runLog ? <LoggedRun run={run} runLog={runLog} /> : <UnloggedRun run={run} />)}
      {(week || otherWeekRuns.length > 0) && (
        <>
          <SectionLabel>{formatRelativeWeek(startDate, today)}</SectionLabel>
          <ListCard>
            {week && <WeekDistance week={week} />}
            {otherWeekRuns.map((session) => (
              <SessionLink key={session.id} session={session} />
            ))}
          </ListCard>
        </>
      )}
      {run && <RunButtons variant="secondary" startLabel="Start a free run" />}
      <SessionList title="Recent results" sessions={recentRuns} />
      <RunLinks />
      {!hasCurrentPlan && <PlanOffer part="runs" variant="secondary" />}
    </Screen>
  );
}
