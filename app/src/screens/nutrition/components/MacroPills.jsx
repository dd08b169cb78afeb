import { Pill, Row } from '../../../components/index.js';
import { createTint, useTheme } from '../../../theme/index.js';
import { MACROS } from '../macros.js';
import { formatMacro } from '../mealText.js';

const TINT_OPACITY = 0.2;

export function MacroPills({ nutrients }) {
  const { colors } = useTheme();

  return (
    <Row isWrapping gap="xs">
      {MACROS.map((macro) => (
        <Pill
          key={macro.nutrient}
          label={formatMacro(nutrients, macro)}
          color="text"
          style={{ backgroundColor: createTint(colors[macro.color], TINT_OPACITY) }}
        />
      ))}
    </Row>
  );
}
