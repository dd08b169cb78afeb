import { formatNumber, listEatenMeals } from '@kilomile/domain';
import { DishPicture, Icon, ListRow, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useTheme } from '../../../theme/index.js';
import { formatKcal, formatWeekDayTitle } from '../mealText.js';

/** What was eaten on a `day` that has no meal still to come. */
export function WeekDayRow({ day: { date, meals, eaten, targets }, onPress }) {
  const { isLargeText } = useTheme();
  const today = useToday();
  const emptyText = date <= today ? 'Nothing logged' : `Target ${formatKcal(targets)}`;

  const trailing = (
    <Row gap="xs">
      {!isLargeText &&
        listEatenMeals(meals).map((meal) => <DishPicture key={meal.id} meal={meal} size={26} />)}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Row>
  );

  return (
    <ListRow
      title={formatWeekDayTitle(date, today)}
      subtitle={
        eaten.kcal > 0 ? `${formatNumber(eaten.kcal)} of ${formatKcal(targets)}` : emptyText
      }
      trailing={trailing}
      onPress={onPress}
    />
  );
}
