import { StyleSheet, View } from 'react-native';
import { PressableScale, Row } from '../../../components/index.js';
import { SIZES } from '../../../theme/index.js';
import { PortionRow } from './PortionRow.jsx';
import { SelectionMark } from './SelectionMark.jsx';

/** The mark at the end selects `choice` as it is, and the rest of the row opens its amount. */
export function FoodChoiceRow({ choice, isSelected, onToggle, onEdit }) {
  return (
    <Row gap="xs" align="stretch">
      <View style={styles.food}>
        <PortionRow item={choice} onPress={onEdit} />
      </View>
      <PressableScale
        role="checkbox"
        aria-label={choice.food}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.mark}
      >
        <SelectionMark isSelected={isSelected} />
      </PressableScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  food: { flex: 1 },
  mark: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
