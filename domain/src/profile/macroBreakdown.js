import { KCAL_PER_GRAM } from '../nutrition/macros.js';
import { convertFromKg } from '../units/units.js';

/** Returns each macro of the targets with its share of kcal and its grams per kg or lb of body. */
export function listMacroBreakdown({ kcal, proteinG, carbsG, fatG }, { weightKg, weightUnit }) {
  const gramsByMacro = { protein: proteinG, carbs: carbsG, fat: fatG };
  return Object.entries(gramsByMacro).map(([macro, grams]) => ({
    macro,
    grams,
    kcalShare: (grams * KCAL_PER_GRAM[macro]) / kcal,
    gramsPerWeightUnit: grams / convertFromKg(weightKg, weightUnit),
  }));
}
