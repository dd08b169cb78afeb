import { formatNumber } from '../numbers/numberText.js';
import { roundToStep } from '../numbers/numbers.js';
import { ML_PER_FLUID_OUNCE } from './foodAmounts.js';

const MAX_UNFUELLED_MIN = 75;
const MAX_MODERATE_MIN = 150;
const MIN_PER_HOUR = 60;
const MODERATE_CARBS_G_PER_HOUR = 40;
const LONG_CARBS_G_PER_HOUR = 60;
const WATER_ML_PER_HOUR = 500;
const GEL_CARBS_G = 25;

/** Returns what to take along on a run of more than 75 minutes, or null for a shorter one. */
export function calculateRunFuel({ durationMin }) {
  if (durationMin <= MAX_UNFUELLED_MIN) return null;

  const hours = durationMin / MIN_PER_HOUR;
  const carbsGPerHour =
    durationMin > MAX_MODERATE_MIN ? LONG_CARBS_G_PER_HOUR : MODERATE_CARBS_G_PER_HOUR;
  const gelCount = Math.round((carbsGPerHour * hours) / GEL_CARBS_G);
  const carbsG = gelCount * GEL_CARBS_G;
  const waterMl = roundToStep(WATER_ML_PER_HOUR * hours, 250);
  const intervalMin = roundToStep(durationMin / (gelCount + 1), 5);
  const water = `${formatNumber(waterMl)} ml (${formatNumber(waterMl / ML_PER_FLUID_OUNCE)} fl oz)`;
  const text = `Take ${gelCount} energy gels (${carbsG} g of carbs), one every ${intervalMin} minutes, and about ${water} of water.`;
  return { carbsG, gelCount, intervalMin, waterMl, text };
}
