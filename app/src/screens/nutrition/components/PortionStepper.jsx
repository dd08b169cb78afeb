import {
  MIN_PORTION_COUNT,
  decrementPortionCount,
  findCountedPortion,
  formatApproximateCount,
  formatPortionCount,
  incrementPortionCount,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { OptionPill } from './OptionPill.jsx';

/** Counts `value` in one of a food's `portions`, such as slices. `value` has the unit of their `grams`. */
export function PortionStepper({ portions, value, onChange }) {
  const { colors } = useTheme();
  const [portionIndex, setPortionIndex] = useState(() =>
    Math.max(0, portions.indexOf(findCountedPortion(value, portions))),
  );
  const portion = portions[portionIndex];
  const count = value > 0 ? value / portion.grams : 0;

  function selectPortion(index) {
    setPortionIndex(index);
    onChange(portions[index].grams);
  }

  return (
    <View>
      <Row style={[styles.stepper, { backgroundColor: colors.input }]}>
        <IconButton
          icon="remove"
          label="Less"
          isDisabled={count <= MIN_PORTION_COUNT}
          onPress={() => onChange(decrementPortionCount(count) * portion.grams)}
        />
        <AppText
          variant="heading"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
          style={styles.count}
        >
          {formatApproximateCount(count, portion)}
        </AppText>
        <IconButton
          icon="add"
          label="More"
          onPress={() => onChange(incrementPortionCount(count) * portion.grams)}
        />
      </Row>
      {portions.length > 1 && (
        <Row isWrapping gap="xs" justify="center" role="radiogroup" aria-label="Portion size">
          {portions.map((option, index) => (
            <OptionPill
              key={index}
              label={formatPortionCount(1, option)}
              isSelected={index === portionIndex}
              onPress={() => selectPortion(index)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: SPACING.xs, borderRadius: RADIUS.button },
  count: { flex: 1 },
});
