import { DAY_TOLERANCES, formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Note, ProgressRing, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { MACROS } from '../macros.js';
import { MacroBar } from './MacroBar.jsx';

export function DaySummaryCard({ day: { eaten, targets } }) {
  const remainingKcal = targets.kcal - eaten.kcal;
  const figure = formatNumber(Math.abs(remainingKcal));
  const caption = remainingKcal < 0 ? 'kcal over' : 'kcal left';
  const isWellOver = -remainingKcal > targets.kcal * DAY_TOLERANCES.kcal;
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing
          progress={eaten.kcal / targets.kcal}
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
              eatenG={eaten[nutrient]}
              targetG={targets[nutrient]}
            />
          ))}
        </View>
      </Row>
      {targets.reason && (
        <Note icon={targets.carbShiftG > 0 ? 'trending-up' : 'trending-down'}>
          {targets.reason}
        </Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  macros: { flex: 1, gap: SPACING.sm },
});
