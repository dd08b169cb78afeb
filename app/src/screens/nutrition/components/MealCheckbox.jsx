import { MEAL_SLOT_LABELS, hasItems, isExtras } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { CheckMark, Icon, PressableScale } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useToday } from '../../../hooks/useToday.js';
import { SIZES } from '../../../theme/index.js';
import { useMealCheck } from '../hooks/useMealCheck.js';
import { SLOT_ICONS } from '../slotIcons.js';

/** An unskipped meal can be checked off once it has food and its day has come. */
export function MealCheckbox({ meal }) {
  const [isChecked, changeCheck] = useOptimisticValue(meal.checked, useMealCheck(meal));
  const isUpcoming = meal.date > useToday() && !meal.checked;

  if (isUpcoming || !hasItems(meal) || meal.isSkipped || isExtras(meal)) {
    return (
      <View style={styles.target}>
        <Icon
          name={meal.isSkipped ? 'remove-circle-outline' : SLOT_ICONS[meal.slot]}
          size={22}
          color="textSecondary"
        />
      </View>
    );
  }
  return (
    <PressableScale
      role="checkbox"
      aria-label={MEAL_SLOT_LABELS[meal.slot]}
      aria-checked={isChecked}
      onPress={() => changeCheck(!isChecked)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} fill="successFill" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
