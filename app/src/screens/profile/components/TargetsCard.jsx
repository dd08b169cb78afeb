import { formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Row } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { MacroRing } from './MacroRing.jsx';

const MACRO_LABELS = { protein: 'Protein', carbs: 'Carbs', fat: 'Fat' };

/** `macros` is the result of `listMacroBreakdown`. */
export function TargetsCard({ kcal, macros, weightUnit }) {
  const { colors } = useTheme();

  return (
    <Card>
      <MacroRing macros={macros}>
        <AppText variant="figureLarge" maxFontSizeMultiplier={1.15}>
          {formatNumber(kcal)}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          kcal a day
        </AppText>
      </MacroRing>
      <Divider />
      <Row align="flex-start">
        {macros.map(({ macro, grams, gramsPerWeightUnit }) => (
          <View
            key={macro}
            accessible
            role="group"
            aria-label={`${grams} g ${macro}`}
            style={styles.macro}
          >
            <Row gap="xs">
              <View style={[styles.dot, { backgroundColor: colors[macro] }]} />
              <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
                {MACRO_LABELS[macro]}
              </AppText>
            </Row>
            <AppText variant="figure">{`${formatNumber(grams)} g`}</AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {`${formatNumber(gramsPerWeightUnit, 1)} g per ${weightUnit}`}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  macro: { flex: 1, alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
});
