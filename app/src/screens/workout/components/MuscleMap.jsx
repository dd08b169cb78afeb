import { MUSCLE_LABELS, formatMuscles } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';
import { AppText, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';

const BODY_SCALE = 0.46;
// The library's drawings have a grey of their own for each part, which only `data` overrides.
const BODY_PARTS = [
  ...Object.keys(MUSCLE_LABELS),
  ...['ankles', 'feet', 'hair', 'hands', 'head', 'knees', 'neck', 'tibialis'],
];

export function MuscleMap({ exercise }) {
  const { colors, isLargeText } = useTheme();
  const { sex } = useProfile();
  const groups = [
    { label: 'Works', muscles: exercise.primaryMuscles, color: colors.lift },
    { label: 'Also', muscles: exercise.secondaryMuscles, color: createTint(colors.lift, 0.55) },
  ].filter((group) => group.muscles.length > 0);
  const bodyParts = BODY_PARTS.map((slug) => ({
    slug,
    color: groups.find((group) => group.muscles.includes(slug))?.color ?? colors.muted,
  }));

  return (
    <Row
      style={[styles.map, isLargeText && styles.stacked, { backgroundColor: colors.background }]}
    >
      <View aria-hidden style={styles.bodies}>
        {['front', 'back'].map((side) => (
          <Body
            key={side}
            data={bodyParts}
            side={side}
            gender={sex}
            scale={BODY_SCALE}
            border="none"
          />
        ))}
      </View>
      <View style={[styles.legend, isLargeText ? styles.fullWidth : styles.fill]}>
        {groups.map(({ label, muscles, color }) => (
          <View key={label}>
            <Row gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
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
  bodies: { flexDirection: 'row', pointerEvents: 'none' },
  legend: { gap: SPACING.md },
  fill: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.round },
});
