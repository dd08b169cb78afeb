import { formatKitchenMeasure, sumPurchases } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, FoodPicture, ListCard, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { ExclusionWarning } from '../components/ExclusionWarning.jsx';
import { ItemAmount } from '../components/ItemAmount.jsx';

/** The catalog foods of `items` as one starts cooking with them: raw, dry or canned. */
export function IngredientList({ items }) {
  const { weightUnit } = useProfile();
  const { isLargeText } = useTheme();

  return (
    <ListCard>
      {[...sumPurchases(items)].map(([food, grams]) => (
        <Row key={food.id} accessible gap="md" style={styles.row}>
          {!isLargeText && <FoodPicture foodId={food.id} size={28} />}
          <View style={styles.name}>
            <AppText>{food.name}</AppText>
            <ExclusionWarning items={[{ foodId: food.id }]} />
          </View>
          <ItemAmount
            item={{ grams }}
            measure={formatKitchenMeasure({ food, grams }, weightUnit)}
          />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  name: { flex: 1 },
});
