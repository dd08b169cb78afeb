import { createMealItem } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, PressableScale } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { formatItemAmount, formatKcal } from '../mealText.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';

export function FoodChoiceRow({ choice: { food, grams }, onPress }) {
  const item = createMealItem(food, grams, 'manual');
  const portion = food.portions.find((option) => option.grams === grams);
  const details = [portion && `1 ${portion.label}`, formatItemAmount(item), formatKcal(item)];
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{food.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <ExclusionWarning items={[item]} />
      </View>
      <IconTile icon="add" color="success" size={36} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
});
