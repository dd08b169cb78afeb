import { formatItemCount } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { formatItemAmount } from '../mealText.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';

export function ItemList({ items }) {
  return (
    <View style={styles.list}>
      {items.map((item, index) => {
        const count = formatItemCount(item);
        return (
          <View key={index}>
            <Row align="baseline">
              <AppText style={styles.name}>{item.food}</AppText>
              {count && (
                <AppText variant="caption" color="textSecondary">
                  {count}
                </AppText>
              )}
              <AppText variant="bodyStrong">{formatItemAmount(item)}</AppText>
            </Row>
            <ExclusionWarning items={[item]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  name: { flex: 1 },
});
