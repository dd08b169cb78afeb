import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckMark, FoodPicture, PressableScale } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY, SPACING, useTheme } from '../../../theme/index.js';
import { ExclusionWarning } from '../components/ExclusionWarning.jsx';

export const ShoppingRow = memo(function ShoppingRow({
  food,
  isChecked: isStoredChecked,
  amountText,
  stockText,
  checkGrams,
  startDate,
}) {
  const dispatchOperation = useDispatchOperation();
  const { haptics } = useServices();
  const { isLargeText } = useTheme();
  const [isChecked, changeCheck] = useOptimisticValue(isStoredChecked, (checked) =>
    dispatchOperation('checkShoppingItem', {
      startDate,
      foodId: food.id,
      grams: checkGrams,
      checked,
    }),
  );
  const color = isChecked ? 'textSecondary' : 'text';

  function toggleCheck() {
    haptics.playPulse(PULSE_INTENSITY.selection);
    changeCheck(!isChecked);
  }

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleCheck}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} fill="successFill" />
      {!isLargeText && <FoodPicture foodId={food.id} size={28} />}
      <View style={styles.name}>
        <AppText color={color} style={isChecked && styles.checkedName}>
          {food.name}
        </AppText>
        {stockText && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`Plus the ${stockText.replace('× ', '')} at home`}</AppText>
        )}
        <ExclusionWarning items={[{ foodId: food.id }]} />
      </View>
      <AppText variant="bodyStrong" color={color}>
        {amountText}
      </AppText>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  name: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
});
