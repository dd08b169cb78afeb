import {
  formatDate,
  formatNumber,
  formatSignedNumber,
  getMealName,
  hasItems,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  DishPicture,
  Icon,
  Pill,
  PressableScale,
  Row,
} from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatKcal, formatMealStatus } from '../mealText.js';
import { BatchPill } from '../menus/BatchPill.jsx';
import { ExclusionWarning } from './ExclusionWarning.jsx';

export function WeekDayCard({ day, onPress }) {
  const { date, meals, extras, planned, targets } = day;
  const filledMeals = [...meals, extras].filter(hasItems);
  const title = date === useToday() ? 'Today' : formatDate(date, 'dddd D');
  const subtitle =
    filledMeals.length > 0 ? `${formatNumber(planned.kcal)} of ${formatKcal(targets)}` : 'No meals';

  return (
    <PressableScale onPress={onPress}>
      <Card>
        <Row isWrapping>
          <View style={styles.heading}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
          {targets.reason && (
            <Pill
              label={`${formatSignedNumber(targets.carbShiftG)} g carbs`}
              color={targets.carbShiftG > 0 ? 'lift' : 'textSecondary'}
            />
          )}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
        {filledMeals.map((meal) => (
          <Row key={meal.id} gap="md">
            <DishPicture meal={meal} />
            <View style={styles.fill}>
              <AppText numberOfLines={2}>{getMealName(meal)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {formatMealStatus(meal)}
              </AppText>
              <ExclusionWarning items={meal.items} />
            </View>
            <BatchPill meal={meal} />
            {meal.checked && <Icon name="checkmark-circle" size={22} color="success" />}
          </Row>
        ))}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  fill: { flex: 1 },
});
