import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { addDays, listDates, roundToDecimals } from '@kilomile/domain';

const WATER_KG = [0.2, -0.1, 0, -0.3, 0.1, 0.3, -0.2, 0];

/** Replaces the last `dayCount` days' weigh-ins with a loss of 0.35 kg a week, down to 80 kg `today`. */
export function logWeightLoss(athlete, { today, dayCount }) {
  const operations = listDates(addDays(today, 1 - dayCount), dayCount).map((date, index) => {
    const trendKg = 80 + 0.05 * (dayCount - 1 - index);
    const weightKg =
      date === today ? 80 : roundToDecimals(trendKg + WATER_KG[index % WATER_KG.length], 1);
    return createOperation('saveWeighIn', { date, weightKg, today });
  });
  return athlete.applyOperations(operations);
}

export async function openEnergy(phone) {
  await phone.openTab('Nutrition');
  await phone.pressControl(/^Your energy/);
}
