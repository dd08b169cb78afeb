import { StyleSheet, View } from 'react-native';
import { AppText, ProgressRing, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { MACROS } from '../macros.js';
import { MacroBar } from './MacroBar.jsx';

/** A kcal ring around `figure` and `caption`, beside a bar for each macro. */
export function NutrientProgress({ nutrients, targets, kcalTolerance, figure, caption }) {
  const isWellOver = nutrients.kcal > targets.kcal * (1 + kcalTolerance);
  return (
    <Row gap="lg">
      <ProgressRing
        progress={nutrients.kcal / targets.kcal}
        color={isWellOver ? 'runFill' : 'successFill'}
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
      <View style={styles.macros}>
        {MACROS.map(({ nutrient, label, fill }) => (
          <MacroBar
            key={nutrient}
            label={label}
            fill={fill}
            amountG={nutrients[nutrient]}
            targetG={targets[nutrient]}
          />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  macros: { flex: 1, gap: SPACING.sm },
});
