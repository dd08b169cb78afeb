import { FlatList, StyleSheet } from 'react-native';
import { Divider, Sheet } from '../../../components/index.js';
import { SCREEN_MARGIN } from '../../../theme/index.js';

export function LiftListSheet({ lifts, renderLift, ...sheetProps }) {
  return (
    <Sheet isTall isScrollable={false} {...sheetProps}>
      <FlatList
        data={lifts}
        keyExtractor={(lift) => lift.exercise.id}
        renderItem={({ item }) => renderLift(item)}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
});
