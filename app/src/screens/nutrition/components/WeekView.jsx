import { hasItems, listWeekDates } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { EnergyRow } from '../../energy/components/EnergyRow.jsx';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { WeekChartCard } from './WeekChartCard.jsx';
import { WeekDayCard } from './WeekDayCard.jsx';

export function WeekView({ date, onOpenDay }) {
  const days = useNutritionDays(listWeekDates(date));
  const today = useToday();
  const listedDays = days.filter(
    (day) => day.date >= today || [...day.meals, day.extras].some(hasItems),
  );
  return (
    <>
      <WeekChartCard days={days} />
      <ListCard>
        <EnergyRow />
      </ListCard>
      {listedDays.map((day) => (
        <WeekDayCard key={day.date} day={day} onPress={() => onOpenDay(day.date)} />
      ))}
    </>
  );
}
