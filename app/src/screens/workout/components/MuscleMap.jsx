import { formatMuscles } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { BodyMap } from './BodyMap.jsx';
import { mapMuscleColors } from './muscleColors.js';

const BODY_SCALE = 0.46;

/** `muscles` is the `{ primaryMuscles, secondaryMuscles }` of an exercise or a workout. */
export function MuscleMap({ muscles: workedMuscles, fill = 'background' }) {
  const { colors, isLargeText } = useTheme();
  const colorsByMuscle = mapMuscleColors(workedMuscles, colors.lift);
  const groups = [
    { label: 'Mainly', muscles: workedMuscles.primaryMuscles },
    { label: 'Also', muscles: workedMuscles.secondaryMuscles },
  ].filter((group) => group.muscles.length > 0);

  return (
    <Row style={[styles.map, isLargeText && styles.stacked, { backgroundColor: colors[fill] }]}>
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
