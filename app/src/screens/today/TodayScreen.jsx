import { formatLongDate } from '@kilomile/domain';

import { Screen, ScreenHeader } from '../../components/index.js';
import { useNewDayReset } from '../../hooks/useNewDayReset.js';
import { DayActivities } from '../activities/components/DayActivities.jsx';
import { UnratedRun } from '../health/UnratedRun.jsx';
import { Notices } from '../notices/Notices.jsx';
import { TodayNutrition } from '../nutrition/components/TodayNutrition.jsx';
import { ReadinessNotice } from '../plan/components/ReadinessNotice.jsx';
import { QuickAddButton } from '../quickAdd/QuickAddButton.jsx';
import { StreakPill } from '../streak/components/StreakPill.jsx';
import { DayPlan } from './components/DayPlan.jsx';
import { PlanLinks } from './components/PlanLinks.jsx';
import { RaceCard } from './components/RaceCard.jsx';
import { RestartOffer } from './components/RestartOffer.jsx';
import { UnfinishedWorkout } from './components/UnfinishedWorkout.jsx';
import { WeekStrip } from './components/WeekStrip.jsx';
import { EasierSessionOffer } from './offers/EasierSessionOffer.jsx';
import { MissedSessionOffer } from './offers/MissedSessionOffer.jsx';
import { PausedRunningOffer } from './offers/PausedRunningOffer.jsx';
import { SessionMixOffer } from './offers/SessionMixOffer.jsx';
import { useTodaySummary } from './useTodaySummary.js';

export function TodayScreen() {
  const scrollRef = useNewDayReset();
  const summary = useTodaySummary();
  const { today, week, sessions, mainSession, unfinishedSession, raceGoal } = summary;

  const header = (
    <ScreenHeader overline={formatLongDate(today)} title="Today">
      <StreakPill />
      <QuickAddButton date={today} />
    </ScreenHeader>
  );

  return (
    <Screen isRefreshable header={header} scrollRef={scrollRef}>
      <WeekStrip today={today} week={week} sessions={sessions} />
      {week && <RestartOffer week={week} />}
      <DayPlan summary={summary} />
      <UnratedRun today={today} />
      {unfinishedSession && <UnfinishedWorkout session={unfinishedSession} />}
      <DayActivities date={today} />
      {week && !mainSession && <MissedSessionOffer week={week} sessions={sessions} today={today} />}
      <EasierSessionOffer sessions={sessions} today={today} />
      {week && <PausedRunningOffer week={week} today={today} />}
      <SessionMixOffer week={week} today={today} />
      <Notices placement="today" />
      {week && raceGoal && <ReadinessNotice raceGoal={raceGoal} />}
      <TodayNutrition />
      {raceGoal && mainSession?.focus !== 'race' && <RaceCard raceGoal={raceGoal} today={today} />}
      <PlanLinks today={today} hasRaceGoal={raceGoal !== null} />
    </Screen>
  );
}
