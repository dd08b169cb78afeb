import { formatCount } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow, Row } from '../../../components/index.js';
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
  walkVolume: { icon: 'walk', color: 'run' },
  runLength: { icon: 'walk', color: 'run' },
  note: { icon: 'bandage', color: 'run' },
  runWalk: { icon: 'walk', color: 'run' },
  phase: { icon: 'flag', color: 'run' },
  kcal: { icon: 'restaurant', color: 'success' },
};
const MAX_EXPANDED_LOAD_COUNT = 5;

const BADGE_COLORS = { up: 'success', down: 'run', level: 'textSecondary' };

/** `line` comes from `describeAdjustments`. One with several `items` expands to list them. */
export function AdjustmentRow({ line }) {
  const { kind, title, detail, badge, direction, items = [] } = line;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(
    kind === 'loads' && items.length <= MAX_EXPANDED_LOAD_COUNT,
  );
  const appearance = APPEARANCES_BY_KIND[kind];
  const badgeText = badge ? (
    <AppText variant="bodyStrong" color={BADGE_COLORS[direction]}>
      {badge}
    </AppText>
  ) : null;

  if (items.length <= 1) {
    return (
      <ListRow
        {...appearance}
        accessible
        role="group"
        aria-label={[title, detail, badge].filter(Boolean).join(', ')}
        title={title}
        subtitle={detail}
        trailing={badgeText}
      />
    );
  }

  const trailing = (
    <Row gap="xs">
      {badgeText}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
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
