import { formatNumber, isOnKcalTarget } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Note, ProgressRing } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { MACROS } from '../macros.js';
import { MacroBar } from './MacroBar.jsx';

/** A ring around the kcal that are left of a `day`, beside a bar for each macro. */
export function DaySummaryCard({ day: { eaten, targets } }) {
  const { isLargeText } = useTheme();
  const remainingKcal = targets.kcal - eaten.kcal;
  const figure = formatNumber(Math.abs(remainingKcal));
  const caption = remainingKcal < 0 ? 'kcal over' : 'kcal left';
  const isOverTolerance = remainingKcal < 0 && !isOnKcalTarget(eaten.kcal, targets);

  return (
    <Card>
      <View style={[styles.progress, !isLargeText && styles.row]}>
        <ProgressRing
          progress={eaten.kcal / targets.kcal}
          color={isOverTolerance ? 'runFill' : 'successFill'}
        >
          <View accessible role="group" aria-label={`${figure} ${caption}`}>
            <AppText variant="figure" align="center" maxFontSizeMultiplier={1.1}>
              {figure}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {caption}
            </AppText>
          </View>
        </ProgressRing>
        <View style={[styles.macros, isLargeText ? styles.stackedMacros : styles.rowMacros]}>
          {MACROS.map(({ nutrient, label, color }) => (
            <MacroBar
              key={nutrient}
              label={label}
              color={color}
              amountG={eaten[nutrient]}
              targetG={targets[nutrient]}
            />
          ))}
        </View>
      </View>
      {targets.reason && (
        <Note icon={targets.carbShiftG > 0 ? 'trending-up' : 'trending-down'}>
          {targets.reason}
        </Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: SPACING.lg },
  row: { flexDirection: 'row' },
  macros: { gap: SPACING.sm },
  rowMacros: { flex: 1 },
  stackedMacros: { alignSelf: 'stretch' },
});
