import { formatItemCount } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { ItemAmount } from './ItemAmount.jsx';

export function ItemList({ items }) {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index}>
          <Row accessible align="flex-start">
            <AppText style={styles.name}>{item.food}</AppText>
            <ItemAmount item={item} measure={formatItemCount(item)} />
          </Row>
          <ExclusionWarning items={[item]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  name: { flex: 1 },
});
