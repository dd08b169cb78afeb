import { formatMuscles } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { BodyMap } from './BodyMap.jsx';
import { mapMuscleColors } from './muscleColors.js';

const BODY_SCALE = 0.46;

export function MuscleMap({ exercise }) {
  const { colors, isLargeText } = useTheme();
  const colorsByMuscle = mapMuscleColors(exercise, colors.figureMuscle);
  const groups = [
    { label: 'Mainly', muscles: exercise.primaryMuscles },
    { label: 'Also', muscles: exercise.secondaryMuscles },
  ].filter((group) => group.muscles.length > 0);

  return (
    <Row
      style={[styles.map, isLargeText && styles.stacked, { backgroundColor: colors.background }]}
    >
      <BodyMap colorsByMuscle={colorsByMuscle} scale={BODY_SCALE} />
      <View style={[styles.legend, isLargeText ? styles.fullWidth : styles.fill]}>
        {groups.map(({ label, muscles }) => (
          <View key={label}>
            <Row gap="xs">
              <View style={[styles.swatch, { backgroundColor: colorsByMuscle[muscles[0]] }]} />
              <AppText variant="overline" color="textSecondary">
                {label}
              </AppText>
            </Row>
            <AppText variant="captionStrong">{formatMuscles(muscles)}</AppText>
          </View>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  map: { padding: SPACING.md, borderRadius: RADIUS.card },
  stacked: { flexDirection: 'column' },
  legend: { gap: SPACING.md },
  fill: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.round },
});
