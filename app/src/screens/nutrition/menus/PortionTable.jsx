import { formatDate, formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';

function formatPortionGrams(portion, foodId) {
  const item = portion.items.find((portionItem) => portionItem.foodId === foodId);
  return item ? `${formatNumber(item.grams)} g` : '–';
}

/** The grams of each ingredient in each portion of a batch. */
export function PortionTable({ batch: { items, portions } }) {
  const textProps = { variant: 'caption', maxFontSizeMultiplier: 1.3 };
  const cellProps = { ...textProps, align: 'right', style: styles.cell };
  return (
    <View style={styles.table}>
      <Row gap="xs" justify="flex-end">
        {portions.map(({ meal }) => (
          <AppText key={meal.id} {...cellProps} color="textSecondary">
            {`${formatDate(meal.date, 'ddd')}\n${meal.slot}`}
          </AppText>
        ))}
      </Row>
      {items.map(({ foodId, food }) => (
        <Row key={foodId} accessible gap="xs" align="baseline">
          <AppText {...textProps} style={styles.name}>
            {food}
          </AppText>
          {portions.map((portion) => (
            <AppText key={portion.meal.id} {...cellProps} variant="captionStrong">
              {formatPortionGrams(portion, foodId)}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8 },
  name: { flex: 1 },
  cell: { width: 56 },
});
