import { clampNumber } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../base/AppText.jsx';
import { Row } from '../layout/Row.jsx';
import { IconButton } from './IconButton.jsx';

/** `label` names the quantity for screen readers. */
export function Stepper({
  label,
  value,
  unit,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}) {
  const adjustValue = (difference) => onChange(clampNumber(value + difference, min, max));

  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        fill="input"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => adjustValue(-step)}
      />
      <AppText
        variant="bodyStrong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.value}
      >
        {formatValue(value)}
        {unit && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >{` ${unit}`}</AppText>
        )}
      </AppText>
      <IconButton
        icon="add"
        fill="input"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => adjustValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 62, fontVariant: ['tabular-nums'] },
});
