import { clampNumber } from '../numbers/numbers.js';

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

const PROTEIN_G_PER_KG = 1.8;
const FAT_G_PER_KG = 0.8;
const MIN_PROTEIN_G_PER_KG = 1.2;
const MIN_CARBS_G_PER_KG = 2;
const MIN_FAT_G_PER_KG = 0.6;
// Protein plus the carb and fat floors: 1.8 × 4 + 2 × 4 + 0.6 × 9.
const MACRO_FLOOR_KCAL_PER_KG = 20.6;

/** Returns the least grams of each macro in a day of `kcal`, and the weight that they follow. */
export function calculateMacroFloors(kcal, weightKg) {
  const macroWeightKg = Math.min(weightKg, kcal / MACRO_FLOOR_KCAL_PER_KG);
  return {
    proteinG: MIN_PROTEIN_G_PER_KG * macroWeightKg,
    carbsG: MIN_CARBS_G_PER_KG * macroWeightKg,
    fatG: MIN_FAT_G_PER_KG * macroWeightKg,
    macroWeightKg,
  };
}

export function calculateRemainingCarbsG({ kcal, proteinG, fatG }) {
  return (kcal - proteinG * KCAL_PER_GRAM.protein - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.carbs;
}

/** Divides `kcal` into macros. To keep the floors, fat is lowered first, and then protein. */
export function calculateMacros(kcal, { weightKg, customTargets }) {
  const { macroWeightKg, ...floors } = calculateMacroFloors(kcal, weightKg);
  const proteinAndFatKcal = kcal - floors.carbsG * KCAL_PER_GRAM.carbs;
  const proteinG = clampNumber(
    customTargets?.proteinG ?? PROTEIN_G_PER_KG * macroWeightKg,
    floors.proteinG,
    (proteinAndFatKcal - floors.fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.protein,
  );
  const fatG = clampNumber(
    customTargets?.fatG ?? FAT_G_PER_KG * macroWeightKg,
    floors.fatG,
    (proteinAndFatKcal - proteinG * KCAL_PER_GRAM.protein) / KCAL_PER_GRAM.fat,
  );
  const carbsG = calculateRemainingCarbsG({ kcal, proteinG, fatG });
  return { proteinG, carbsG, fatG, macroWeightKg };
}

/** Without a `derivation`, the weight is recovered from the rounded protein, erring on the high side. */
export function calculateMinCarbsG({ proteinG, derivation }) {
  const macroWeightKg = derivation?.macroWeightKg ?? (proteinG + 0.5) / PROTEIN_G_PER_KG;
  return Math.ceil(macroWeightKg * MIN_CARBS_G_PER_KG);
}
