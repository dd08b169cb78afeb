import { Pill, Row } from '../../../components/index.js';
import { MACROS } from '../macros.js';
import { formatMacro } from '../mealText.js';

export function MacroPills({ nutrients }) {
  return (
    <Row isWrapping gap="xs">
      {MACROS.map((macro) => (
        <Pill key={macro.nutrient} label={formatMacro(nutrients, macro)} color={macro.color} />
      ))}
    </Row>
  );
}
