import {
  DAYS_PER_WEEK,
  addDays,
  describeCalendarWeek,
  formatWeekRange,
  getWeekOffset,
  getWeekStart,
} from '@kilomile/domain';
import { Button, IconButton, Screen, ScreenHeader, Skeleton } from '../../components/index.js';
import { useNewDayReset } from '../../hooks/useNewDayReset.js';
import { useToday } from '../../hooks/useToday.js';
import { DayList } from './components/DayList.jsx';
import { MissedBanner } from './components/MissedBanner.jsx';
import { OverrideBanner } from './components/OverrideBanner.jsx';
import { RecoveryBadge } from './components/RecoveryBadge.jsx';
import { UnplannedWeekCard } from './components/UnplannedWeekCard.jsx';
import { WeekGrid } from './components/WeekGrid.jsx';
import { WeekLinks } from './components/WeekLinks.jsx';
import { useCalendarWeek } from './useCalendarWeek.js';

/** Shows the week of `route.params.date`, or of today. The tab keeps that parameter. */
export function CalendarScreen({ navigation, route }) {
  const today = useToday();
  const scrollRef = useNewDayReset();
  const startDate = getWeekStart(route.params?.date ?? today);
  const weekOffset = getWeekOffset(startDate, today);
  const { isLoading, week, nearbySessions, hasTraining, days, totals, warnings } =
    useCalendarWeek(startDate);

  const showWeek = (date) => navigation.setParams({ date });
  const showPreviousWeek = () => showWeek(addDays(startDate, -DAYS_PER_WEEK));
  const showNextWeek = () => showWeek(addDays(startDate, DAYS_PER_WEEK));

  const header = (
    <ScreenHeader
      overline={describeCalendarWeek({ week, startDate, today })}
      title={formatWeekRange(startDate)}
    >
      <IconButton icon="chevron-back" label="Previous week" onPress={showPreviousWeek} />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        isDisabled={weekOffset >= 1}
        onPress={showNextWeek}
      />
    </ScreenHeader>
  );

  if (isLoading) {
    return (
      <Screen header={header} isRefreshable scrollRef={scrollRef}>
        <Skeleton rowCount={0} hasChart />
        <Skeleton rowCount={6} />
      </Screen>
    );
  }

  // The offer of a plan leads an empty week, and otherwise follows the athlete's own sessions.
  const planPrompt = !week && weekOffset >= 0 && (
    <UnplannedWeekCard startDate={startDate} onShowNextWeek={showNextWeek} />
  );

  return (
    <Screen header={header} isRefreshable scrollRef={scrollRef}>
      {!hasTraining && planPrompt}
      <WeekGrid week={week} days={days} totals={totals}>
        {hasTraining && <RecoveryBadge warnings={warnings} isCurrentWeek={weekOffset === 0} />}
      </WeekGrid>
      {weekOffset < -1 && (
        <Button
          label="Back to this week"
          icon="today-outline"
          variant="secondary"
          isCompact
          onPress={() => showWeek(today)}
        />
      )}
      {week && <MissedBanner week={week} nearbySessions={nearbySessions} />}
      {week?.override && <OverrideBanner week={week} />}
      <DayList days={days} week={week} nearbySessions={nearbySessions} />
      {week && <WeekLinks week={week} weekOffset={weekOffset} />}
      {hasTraining && planPrompt}
    </Screen>
  );
}
