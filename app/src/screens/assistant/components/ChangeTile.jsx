import { getMealId, getMealName } from '@kilomile/domain';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText, DishPicture, Icon, PressableScale, Row } from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';

// Fits the word "dumbbells".
const MIN_WIDTH = 100;

/** With a `slot`, it shows today's meal that the change would replace. */
export function ChangeTile({ icon, label, slot, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const meal = useRecords((records) => slot && records.meal[getMealId(today, slot)]);
  const surface = {
    minWidth: MIN_WIDTH * Math.min(fontScale, 2),
    backgroundColor: createTint(colors.assistant),
  };

  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, meal && styles.half, surface]}
    >
      <Row align="flex-start" justify="space-between">
        {meal && <DishPicture meal={meal} size={44} />}
        <Icon name={icon} size={24} color="assistant" />
      </Row>
      <View>
        <AppText variant="bodyStrong">{label}</AppText>
        {meal && (
          <AppText variant="caption" color="textSecondary">
            {`Now: ${getMealName(meal)}`}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  half: { flexBasis: '45%' },
});
