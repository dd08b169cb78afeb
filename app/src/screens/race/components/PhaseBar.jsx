import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { PHASE_COLORS } from '../phaseColors.js';

/** Draws `periods` in proportion to their weeks. The text beside it names the phases. */
export function PhaseBar({ periods }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.bar}>
      {periods.map(({ phase, weekCount }) => (
        <View
          key={phase}
          style={[
            styles.segment,
            { flex: weekCount, backgroundColor: colors[PHASE_COLORS[phase]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, minWidth: 8, borderRadius: RADIUS.round },
});
