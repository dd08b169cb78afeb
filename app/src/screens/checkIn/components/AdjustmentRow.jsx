import { formatCount } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, Pill, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { ExerciseChangeRow } from './ExerciseChangeRow.jsx';

const APPEARANCES_BY_KIND = {
  liftVolume: { icon: 'layers', color: 'lift' },
  loads: { icon: 'barbell', color: 'lift' },
  reps: { icon: 'repeat', color: 'lift' },
  heldLoads: { icon: 'pause', color: 'lift' },
  swap: { icon: 'swap-horizontal', color: 'lift' },
  newExercises: { icon: 'swap-horizontal', color: 'lift' },
  hold: { icon: 'pause', color: 'lift' },
  runVolume: { icon: 'footsteps', color: 'run' },
  pace: { icon: 'speedometer', color: 'run' },
  runWalk: { icon: 'walk', color: 'run' },
  phase: { icon: 'flag', color: 'run' },
  kcal: { icon: 'restaurant', color: 'success' },
};
const BADGE_COLORS = { up: 'success', down: 'run', level: 'lift' };

/** `line` comes from `describeAdjustments`. One with several `items` expands to list them. */
export function AdjustmentRow({ line }) {
  const { kind, title, detail, badge, direction, items = [] } = line;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const appearance = APPEARANCES_BY_KIND[kind];
  const pill = <Pill label={badge} color={BADGE_COLORS[direction]} />;

  if (items.length <= 1) {
    return (
      <ListRow
        {...appearance}
        accessible
        role="group"
        aria-label={`${title}, ${detail}, ${badge}`}
        title={title}
        subtitle={detail}
        trailing={pill}
      />
    );
  }

  const trailing = (
    <Row gap="xs">
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      {pill}
    </Row>
  );
  return (
    <View>
      <ListRow
        {...appearance}
        aria-expanded={isExpanded}
        title={title}
        subtitle={isExpanded ? formatCount(items.length, 'exercise') : detail}
        trailing={trailing}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="list" style={[styles.items, { backgroundColor: colors.background }]}>
          {items.map((item, index) => (
            <ExerciseChangeRow key={index} {...item} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  items: {
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
});
