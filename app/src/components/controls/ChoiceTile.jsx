import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { ListRow } from '../layout/ListRow.jsx';
import { CheckMark } from './CheckMark.jsx';
import { RadioCard } from './RadioCard.jsx';

/** A radio option that fills a row. */
export function ChoiceTile({ icon, color, title, subtitle, isSelected, onPress }) {
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <ListRow
        icon={icon}
        color={color}
        title={title}
        subtitle={subtitle}
        trailing={<CheckMark isChecked={isSelected} />}
      />
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACING.lg },
});
