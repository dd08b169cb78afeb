import {
  DAYS_PER_WEEK,
  addDays,
  formatDate,
  formatRelativeDay,
  formatShortDate,
  formatWeekRange,
  getLastMenuDate,
  getWeekStart,
} from '@kilomile/domain';
import { useRef } from 'react';
import {
  AppText,
  Button,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
} from '../../components/index.js';
import { useLoadedDateRange } from '../../hooks/useLoadedDateRange.js';
import { useToday } from '../../hooks/useToday.js';
import { QuickAddButton } from '../quickAdd/QuickAddButton.jsx';
import { DayView } from './components/DayView.jsx';
import { ShoppingView } from './components/ShoppingView.jsx';
import { WeekView } from './components/WeekView.jsx';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'shopping', label: 'Shopping' },
];

/** The route's optional params are `view` and `date`. Without a date, the screen follows today. */
export function NutritionScreen({ navigation, route }) {
  const today = useToday();
  const { view = 'day', date = today } = route.params ?? {};
  const scrollRef = useRef(null);
  const weekStart = getWeekStart(date);
  const isLoaded = useLoadedDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK));

  const isDayView = view === 'day';
  const period = isDayView ? 'day' : 'week';
  const stepDays = isDayView ? 1 : DAYS_PER_WEEK;
  const nextDate = addDays(date, stepDays);
  const isCurrentPeriod = isDayView ? date === today : weekStart === getWeekStart(today);

  function selectDate(newDate) {
    navigation.setParams({ date: newDate === today ? undefined : newDate });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openDay(newDate) {
    navigation.setParams({ view: 'day' });
    selectDate(newDate);
  }

  const header = (
    <ScreenHeader
      overline={isDayView ? formatDate(date, 'dddd D MMM') : formatWeekRange(weekStart)}
      title="Nutrition"
    >
      <IconButton
        icon="chevron-back"
        label={`Previous ${period}`}
        onPress={() => selectDate(addDays(date, -stepDays))}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${period}`}
        isDisabled={nextDate > getLastMenuDate(today)}
        onPress={() => selectDate(nextDate)}
      />
      <QuickAddButton date={isDayView && date < today ? date : today} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} scrollRef={scrollRef} isRefreshable>
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(newView) => navigation.setParams({ view: newView })}
      />
      {!isCurrentPeriod && (
        <Row justify="space-between" isWrapping>
          <AppText variant="heading">
            {isDayView ? formatRelativeDay(date, today) : `Week of ${formatShortDate(weekStart)}`}
          </AppText>
          <Button
            label="Back to today"
            icon="today-outline"
            variant="text"
            isCompact
            onPress={() => selectDate(today)}
          />
        </Row>
      )}
      {!isLoaded && <Skeleton rowCount={0} hasChart />}
      {!isLoaded && <Skeleton rowCount={4} />}
      {isLoaded && isDayView && <DayView date={date} />}
      {isLoaded && view === 'week' && <WeekView date={date} onOpenDay={openDay} />}
      {isLoaded && view === 'shopping' && (
        <ShoppingView date={date} onOpenDay={openDay} onSelectDate={selectDate} />
      )}
    </Screen>
  );
}
