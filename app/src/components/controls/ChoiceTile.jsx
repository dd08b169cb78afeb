import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';
import { ListRow } from '../layout/ListRow.jsx';
import { CheckMark } from './CheckMark.jsx';
import { PressableScale } from './PressableScale.jsx';

/** A large option. `role` is 'radio', or 'checkbox' where several can be chosen. */
export function ChoiceTile({ icon, color, title, subtitle, isSelected, role = 'radio', onPress }) {
  const { colors, shadows } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.primary : colors.border,
    boxShadow: shadows.card,
  };

  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, surface]}
    >
      <ListRow
        icon={icon}
        color={color}
        title={title}
        subtitle={subtitle}
        trailing={<CheckMark isChecked={isSelected} />}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 2 },
});
