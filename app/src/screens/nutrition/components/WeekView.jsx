import { listWeekDates } from '@kilomile/domain';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { WeekChartCard } from './WeekChartCard.jsx';
import { WeekDayCard } from './WeekDayCard.jsx';

export function WeekView({ date, onOpenDay }) {
  const days = useNutritionDays(listWeekDates(date));
  return (
    <>
      <WeekChartCard days={days} />
      {days.map((day) => (
        <WeekDayCard key={day.date} day={day} onPress={() => onOpenDay(day.date)} />
      ))}
    </>
  );
}
