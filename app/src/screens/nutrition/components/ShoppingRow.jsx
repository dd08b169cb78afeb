import { calculatePurchaseAmount, isShoppingEntryChecked } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckMark, PressableScale } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useProfile, useRecords } from '../../../hooks/useRecords.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY, SPACING } from '../../../theme/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';

export function ShoppingRow({ entry, startDate }) {
  const dispatchOperation = useDispatchOperation();
  const { haptics } = useServices();
  const { id: foodId, name } = entry.food;
  const isChecked = useRecords((records) =>
    isShoppingEntryChecked(entry, startDate, records.shoppingCheck),
  );
  const amount = calculatePurchaseAmount(entry, useProfile().weightUnit);
  const color = isChecked ? 'textSecondary' : 'text';

  function toggleCheck() {
    haptics.playPulse(PULSE_INTENSITY.selection);
    dispatchOperation('checkShoppingItem', {
      startDate,
      foodId,
      grams: amount.grams,
      checked: !isChecked,
    });
  }

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleCheck}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} fill="successFill" />
      <View style={styles.name}>
        <AppText color={color} style={isChecked && styles.checkedName}>
          {name}
        </AppText>
        <ExclusionWarning items={[{ foodId }]} />
      </View>
      <AppText variant="bodyStrong" color={color}>
        {amount.text}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  name: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
});
