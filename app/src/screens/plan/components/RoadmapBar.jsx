import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';

const FILLS_BY_KIND = { run: 'runFill', lift: 'zone2' };
const TINT_OPACITIES = { current: 0.55, other: 0.26 };
const MIN_HEIGHT = 3;
const BAR_RADIUS = 5;
const FLAG_SIZE = 16;

export function RoadmapBar({ bar, height }) {
  const { kind, share, longestShare, label, isDone, isCurrent, hasRace } = bar;
  const { colors } = useTheme();
  const fill = colors[isDone ? 'zone3' : FILLS_BY_KIND[kind]];
  const tint = createTint(fill, TINT_OPACITIES[isCurrent ? 'current' : 'other']);

  return (
    <View style={styles.column}>
      {hasRace && (
        <View style={styles.flag}>
          <Icon name="flag" size={FLAG_SIZE} isScalable={false} />
        </View>
      )}
      <View
        style={[
          styles.bar,
          { height: Math.max(MIN_HEIGHT, share * height), backgroundColor: tint },
        ]}
      >
        <View style={[styles.fill, { height: longestShare * height, backgroundColor: fill }]} />
      </View>
      <View style={styles.label}>
        <AppText
          variant="micro"
          color={isCurrent ? 'text' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '78%', maxWidth: 36, justifyContent: 'flex-end', borderRadius: BAR_RADIUS },
  fill: { borderRadius: BAR_RADIUS },
  // Both can be wider than the column of a long plan.
  flag: { width: FLAG_SIZE },
  label: { width: 28, height: 16 },
});
