import { formatCount, isShoppingEntryChecked } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Illustration, ProgressBar, Row } from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';

export function ShoppingProgress({ entries, startDate, mealCount }) {
  const checkedCount = useRecords(
    (records) =>
      entries.filter((entry) => isShoppingEntryChecked(entry, startDate, records.shoppingCheck))
        .length,
  );
  return (
    <Card>
      <Row gap="md">
        <Illustration name="basket" width={76} />
        <View style={styles.text}>
          <AppText variant="figure">{`${checkedCount} of ${entries.length}`}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`in the basket, for ${formatCount(mealCount, 'meal')} to come`}</AppText>
        </View>
      </Row>
      <ProgressBar
        label="Shopping done"
        progress={checkedCount / entries.length}
        color="successFill"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
