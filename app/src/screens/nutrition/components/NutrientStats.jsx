import { formatNumber } from '@kilomile/domain';
import { StatRow } from '../../../components/index.js';
import { MACROS } from '../macros.js';

export function NutrientStats({ nutrients, kcalLabel = 'kcal' }) {
  const macroStats = MACROS.map(({ nutrient, label, color }) => ({
    value: `${formatNumber(nutrients[nutrient])} g`,
    label: label.toLowerCase(),
    color,
  }));
  return (
    <StatRow
      variant="figureSmall"
      stats={[{ value: formatNumber(nutrients.kcal), label: kcalLabel }, ...macroStats]}
    />
  );
}
