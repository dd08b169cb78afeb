import {
  MUSCLE_LABELS,
  MUSCLE_SET_LEVELS,
  describeWeeklyAverage,
  formatNumber,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Note, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';
import { BodyMap } from '../../workout/components/BodyMap.jsx';
import { ChartCard } from './ChartCard.jsx';

const BODY_SCALE = 0.66;
const LEVEL_OPACITIES = [0.34, 0.6, 1];

export function MuscleSetsCard({ muscleSets, weekSpan }) {
  const today = useToday();
  const { colors, isLargeText } = useTheme();
  const levelColors = LEVEL_OPACITIES.map((opacity) => createTint(colors.lift, opacity));
  const colorsByMuscle = Object.fromEntries(
    muscleSets.map(({ muscle, levelIndex }) => [muscle, levelColors[levelIndex]]),
  );
  const columnLength = Math.ceil(muscleSets.length / 2);
  const columns = isLargeText
    ? [muscleSets]
    : [muscleSets.slice(0, columnLength), muscleSets.slice(columnLength)];

  const renderMuscle = ({ muscle, setCount }) => (
    <Row
      key={muscle}
      accessible
      role="group"
      aria-label={`${MUSCLE_LABELS[muscle]}: ${setCount} a week`}
      justify="space-between"
    >
      <AppText variant="caption" color={setCount > 0 ? 'text' : 'textSecondary'}>
        {MUSCLE_LABELS[muscle]}
      </AppText>
      <AppText variant="captionStrong" color={setCount > 0 ? 'lift' : 'textSecondary'}>
        {formatNumber(setCount, 1)}
      </AppText>
    </Row>
  );

  return (
    <ChartCard icon="body" title="Weekly sets per muscle">
      <View style={styles.map}>
        <BodyMap
          colorsByMuscle={colorsByMuscle}
          baseColor={colors.inputBorder}
          scale={BODY_SCALE}
        />
      </View>
      <Row isWrapping justify="center" gap="lg">
        {MUSCLE_SET_LEVELS.map(({ label }, levelIndex) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: levelColors[levelIndex] }]} />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
      <Row
        align="flex-start"
        gap="xxl"
        style={[styles.table, { backgroundColor: colors.background }]}
      >
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column.map(renderMuscle)}
          </View>
        ))}
      </Row>
      <Note>
        {describeWeeklyAverage(weekSpan, today)}. A set counts as half for a muscle that only helps.
      </Note>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center' },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  table: { padding: SPACING.md, borderRadius: RADIUS.input },
  column: { flex: 1, gap: SPACING.sm },
});
