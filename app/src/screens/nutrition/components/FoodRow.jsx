import { findFood } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, FoodPicture, PressableScale } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';

/** A button for a meal `item`. Falsy `details` are left out, and `children` end the row. */
export function FoodRow({ item, details, onPress, children }) {
  const { isLargeText } = useTheme();
  const hasExclusions = useProfile().dietExclusions.length > 0;
  const allergenText =
    hasExclusions && findFood(item.foodId)?.hasUnknownAllergens && 'allergens unknown';

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      {!isLargeText && <FoodPicture foodId={item.foodId} name={item.food} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{item.food}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[...details, allergenText].filter(Boolean).join(' · ')}
        </AppText>
        <ExclusionWarning items={[item]} />
      </View>
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
});
