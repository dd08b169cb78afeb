import { FlatList, StyleSheet } from 'react-native';
import { Divider } from '../../../components/index.js';
import { SCREEN_MARGIN } from '../../../theme/index.js';

/** The scrolling list of an exercise picker. It takes the props of a FlatList. */
export function ExerciseRows(listProps) {
  return (
    <FlatList
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
});
