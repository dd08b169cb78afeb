import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';
import { getZoneColor } from '../runAppearance.js';
import { StepBars } from './StepBars.jsx';

const BARS_HEIGHT = 72;

/** A run's effort from start to finish. One wide bar would look like a button, so one step is a level line. */
export function StepChart({ runTarget: { steps } }) {
  const { colors } = useTheme();
  if (steps.length > 1) return <StepBars steps={steps} height={BARS_HEIGHT} />;

  const [{ zone }] = steps;
  const color = colors[getZoneColor(zone)];

  return (
    <View style={styles.chart}>
      <View style={[styles.line, { backgroundColor: color }]} />
      <LinearGradient colors={[createTint(color, 0.3), createTint(color, 0)]} style={styles.area}>
        <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
          {zone ? `One even effort in Zone ${zone}` : 'One even effort'}
        </AppText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: SPACING.xs },
  line: { height: 4, borderRadius: RADIUS.round },
  area: { marginHorizontal: 2, paddingVertical: SPACING.md },
});
