import { isMealPending, listWeekDates } from '@kilomile/domain';
import { ListCard, SectionLabel } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { WeekChartCard } from './WeekChartCard.jsx';
import { WeekDayCard } from './WeekDayCard.jsx';
import { WeekDayRow } from './WeekDayRow.jsx';

export function WeekView({ date, onOpenDay }) {
  const days = useNutritionDays(listWeekDates(date));
  const today = useToday();
  const upcomingDays = days.filter((day) => day.date >= today && day.meals.some(isMealPending));
  const otherDays = days.filter((day) => !upcomingDays.includes(day));

  return (
    <>
      <WeekChartCard days={days} onOpenDay={onOpenDay} />
      {upcomingDays.map((day) => (
        <WeekDayCard key={day.date} day={day} onPress={() => onOpenDay(day.date)} />
      ))}
      {otherDays.length > 0 && (
        <>
          <SectionLabel>{upcomingDays.length > 0 ? 'Other days' : 'Day by day'}</SectionLabel>
          <ListCard>
            {otherDays.map((day) => (
              <WeekDayRow key={day.date} day={day} onPress={() => onOpenDay(day.date)} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
