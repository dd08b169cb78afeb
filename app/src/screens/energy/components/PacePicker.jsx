import { formatGoalDate, formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';

const PACES = [
  { icon: 'leaf', title: 'Gentle', description: 'The easiest to keep up' },
  { icon: 'trending-up', title: 'Steady', description: 'Suits most people who train' },
  { icon: 'flash', title: 'Fast', description: 'The most that still lets you recover' },
];

/** `value` is a pace index. `previewPace(index)` returns a result of `previewWeightGoal`, or null. */
export function PacePicker({ value, previewPace, onChange }) {
  const today = useToday();

  function describePreview({ targets, date }) {
    const kcalText = `${formatNumber(targets.kcal)} kcal a day`;
    return date ? `${kcalText}, until ${formatGoalDate(date, today)}` : kcalText;
  }

  return (
    <View role="radiogroup" aria-label="Pace" style={styles.tiles}>
      {PACES.map(({ description, ...pace }, index) => {
        const preview = previewPace(index);
        return (
          <ChoiceTile
            key={pace.title}
            {...pace}
            color="success"
            subtitle={preview ? describePreview(preview) : description}
            isSelected={index === value}
            onPress={() => onChange(index)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
});
