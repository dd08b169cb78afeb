import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Card, StatRow } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';

// A longer value, such as a time of an hour or more, does not fit a third of the card.
const MAX_LARGE_VALUE_LENGTH = 5;

/** The amber-tinted card of a run, headed by its `stats`. */
export function RunCard({ stats, children }) {
  const { colors } = useTheme();
  const fitsLargeFigures = stats.every(({ value }) => value.length <= MAX_LARGE_VALUE_LENGTH);

  return (
    <Card isFlush>
      <LinearGradient
        colors={[createTint(colors.runFill), createTint(colors.runFill, 0)]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.6, y: 0.6 }}
        style={styles.content}
      >
        <StatRow stats={stats} align="left" variant={fitsLargeFigures ? 'figureLarge' : 'figure'} />
        {children}
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
