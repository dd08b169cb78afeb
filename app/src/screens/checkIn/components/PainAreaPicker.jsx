import { BODY_AREA_LABELS } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, PressableScale, Row } from '../../../components/index.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';
import { JointFigure } from './JointFigure.jsx';

const OPTIONS = [[null, 'No pain'], ...Object.entries(BODY_AREA_LABELS)];

/** `value` is a body area, or null for no pain. */
export function PainAreaPicker({ value, onChange }) {
  const { colors, isLargeText } = useTheme();
  const selectedColor = value ? colors.danger : colors.success;
  const selectedSurface = {
    backgroundColor: createTint(selectedColor),
    borderColor: selectedColor,
  };
  const surface = { backgroundColor: colors.input, borderColor: colors.input };

  return (
    <Row isWrapping align="stretch" gap="xs" role="radiogroup" aria-label="Where it hurts">
      {OPTIONS.map(([area, label]) => (
        <PressableScale
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={area === value}
          onPress={() => onChange(area)}
          style={[
            styles.option,
            isLargeText && styles.wideOption,
            area === value ? selectedSurface : surface,
          ]}
        >
          <JointFigure area={area} />
          <AppText variant="micro" align="center">
            {label}
          </AppText>
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 2,
  },
  wideOption: { flexBasis: '40%' },
});
