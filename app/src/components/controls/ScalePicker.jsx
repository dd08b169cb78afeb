import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { FieldError } from '../fields/FieldError.jsx';
import { Row } from '../layout/Row.jsx';
import { ScaleOption } from './ScaleOption.jsx';

const SCALE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** A 1–10 scale in two rows. `levels` has a `{ word, description, color }` for each value. */
export function ScalePicker({ label, value, levels, error, onChange }) {
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={label} style={styles.stack}>
        {SCALE_ROWS.map((row) => (
          <Row key={row[0]}>
            {row.map((option) => (
              <ScaleOption
                key={option}
                label={`${label} ${option}`}
                value={option}
                level={levels[option]}
                isSelected={option === value}
                onPress={() => onChange(option)}
              />
            ))}
          </Row>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
          {levels[value]?.description ?? 'Tap a number'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
});
