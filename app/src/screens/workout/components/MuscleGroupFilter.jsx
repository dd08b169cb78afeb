import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';

const OPTIONS = [
  { muscleGroup: null, label: 'All' },
  { muscleGroup: 'legs', label: 'Legs' },
  { muscleGroup: 'chest', label: 'Chest' },
  { muscleGroup: 'back', label: 'Back' },
  { muscleGroup: 'shoulders', label: 'Shoulders' },
  { muscleGroup: 'arms', label: 'Arms' },
  { muscleGroup: 'core', label: 'Core' },
];

export function MuscleGroupFilter({ value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Muscle group"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {OPTIONS.map(({ muscleGroup, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={muscleGroup === value}
          onPress={() => onChange(muscleGroup)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
