import { formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Row, StatRow } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { MACROS } from '../macros.js';

/** The kcal and the macros of `nutrients`, each above a mark in the colour of its bar. */
export function NutrientStats({ nutrients }) {
  const { colors } = useTheme();
  const macroStats = MACROS.map(({ nutrient, label }) => ({
    value: `${formatNumber(nutrients[nutrient])} g`,
    label: label.toLowerCase(),
  }));

  return (
    <View style={styles.stats}>
      <StatRow
        variant="figureSmall"
        stats={[{ value: formatNumber(nutrients.kcal), label: 'kcal' }, ...macroStats]}
      />
      <Row>
        {['successFill', ...MACROS.map(({ color }) => color)].map((color) => (
          <View key={color} style={styles.column}>
            <View style={[styles.mark, { backgroundColor: colors[color] }]} />
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: SPACING.xs },
  column: { flex: 1, alignItems: 'center' },
  mark: { width: SPACING.xxl, height: 3, borderRadius: RADIUS.round },
});
