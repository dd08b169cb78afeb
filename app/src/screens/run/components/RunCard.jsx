import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Card, StatRow } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { getFigureVariant } from '../runAppearance.js';

/** The amber-tinted card of a run: an optional `picture`, its `stats`, and then `children`. */
export function RunCard({ picture, stats, cornerButton, children }) {
  const { colors } = useTheme();

  return (
    <Card isFlush>
      <LinearGradient
        colors={[createTint(colors.runFill), createTint(colors.runFill, 0)]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.6, y: 0.6 }}
        style={styles.content}
      >
        {picture}
        <StatRow stats={stats} align="left" variant={getFigureVariant(stats)} />
        {children}
      </LinearGradient>
      {cornerButton && <View style={styles.corner}>{cornerButton}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
