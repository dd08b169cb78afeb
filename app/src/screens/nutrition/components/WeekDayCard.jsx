import { formatSignedNumber, getMealName, hasItems } from '@kilomile/domain';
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
import { useTheme } from '../../../theme/index.js';
import { formatKcal, formatMealStatus, formatWeekDayTitle } from '../mealText.js';
import { BatchPill } from '../menus/BatchPill.jsx';
import { ExclusionWarning } from './ExclusionWarning.jsx';

/** The menu of a `day` that has meals still to come. */
export function WeekDayCard({ day, onPress }) {
  const { isLargeText } = useTheme();
  const { date, meals, extras, planned, targets } = day;

  return (
    <PressableScale onPress={onPress}>
      <Card>
        <Row isWrapping>
          <View style={styles.heading}>
            <AppText variant="heading">{formatWeekDayTitle(date, useToday())}</AppText>
            <AppText variant="caption" color="textSecondary">
              {`${formatKcal(planned)} planned`}
            </AppText>
          </View>
          {targets.reason && (
            <Pill
              label={`${formatSignedNumber(targets.carbShiftG)} g carbs`}
              color={targets.carbShiftG > 0 ? 'lift' : 'textSecondary'}
            />
          )}
          {!isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Row>
        {[...meals, extras].filter(hasItems).map((meal) => (
          <Row key={meal.id} gap="md">
            {!isLargeText && <DishPicture meal={meal} />}
            <View style={styles.fill}>
              <AppText>{getMealName(meal)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {formatMealStatus(meal)}
              </AppText>
              <ExclusionWarning items={meal.items} />
              {isLargeText && (
                <Row>
                  <BatchPill meal={meal} />
                </Row>
              )}
            </View>
            {!isLargeText && <BatchPill meal={meal} />}
            {meal.checked && <Icon name="checkmark-circle" size={22} color="success" />}
          </Row>
        ))}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
});
