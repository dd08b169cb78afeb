import { formatItemCount, hasWeight } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, PressableScale } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { formatItemAmount, formatKcal, formatMacros } from '../mealText.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';

export function EditableItemRow({ item, onPress }) {
  const { colors } = useTheme();
  const details = hasWeight(item)
    ? [formatItemCount(item), formatKcal(item)]
    : [formatMacros(item)];
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{item.food}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <ExclusionWarning items={[item]} />
      </View>
      <View style={[styles.amount, { backgroundColor: colors.input }]}>
        <AppText variant="bodyStrong" align="center">
          {formatItemAmount(item)}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
  amount: { minWidth: 72, padding: SPACING.sm, borderRadius: RADIUS.input },
});
