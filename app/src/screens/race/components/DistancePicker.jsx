import { RACE_DISTANCES, formatDistance } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, PressableScale, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

const SHORT_LABELS = { fiveK: '5K', tenK: '10K', halfMarathon: 'Half', marathon: 'Marathon' };

export function DistancePicker({ value, onChange }) {
  const { colors } = useTheme();
  const { distanceUnit } = useProfile();

  return (
    <Row isWrapping role="radiogroup" aria-label="Race distance">
      {Object.entries(RACE_DISTANCES).map(([distance, { label, distanceKm }]) => {
        const isSelected = distance === value;
        const surface = {
          backgroundColor: isSelected ? colors.runFill : colors.card,
          borderColor: isSelected ? colors.runFill : colors.border,
        };
        return (
          <PressableScale
            key={distance}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(distance)}
            style={[styles.tile, surface]}
          >
            <AppText
              variant="figureSmall"
              maxFontSizeMultiplier={1.2}
              color={isSelected ? 'onRunFill' : 'text'}
            >
              {SHORT_LABELS[distance]}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onRunFill' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {formatDistance(distanceKm, distanceUnit)}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
});
