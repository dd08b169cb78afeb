import { BAR_WEIGHTS } from '../lifting/loads.js';
import { convertFromKg } from '../units/units.js';

// The sizes that nearly every gym has, heaviest first.
const PLATE_WEIGHTS = { kg: [20, 10, 5, 2.5, 1.25], lb: [45, 25, 10, 5, 2.5] };
const WEIGHT_TOLERANCE = 0.01;

function calculatePlates(sideWeight, weightUnit) {
  const plates = [];
  let remainingWeight = sideWeight;
  for (const weight of PLATE_WEIGHTS[weightUnit]) {
    const count = Math.floor((remainingWeight + WEIGHT_TOLERANCE) / weight);
    if (count > 0) plates.push({ weight, count });
    remainingWeight -= count * weight;
  }
  return { plates, isExact: remainingWeight < WEIGHT_TOLERANCE };
}

/** Formats as "Each side: 2 × 20 + 1.25 kg". Returns null if `loadKg` is less than the bar. */
export function describePlates(loadKg, weightUnit) {
  const sideWeight = (convertFromKg(loadKg, weightUnit) - BAR_WEIGHTS[weightUnit]) / 2;
  if (sideWeight < -WEIGHT_TOLERANCE) return null;

  const { plates, isExact } = calculatePlates(sideWeight, weightUnit);
  if (plates.length === 0) return 'Just the bar';
  const terms = plates.map(({ weight, count }) => (count > 1 ? `${count} × ${weight}` : weight));
  return `Each side: ${isExact ? '' : 'about '}${terms.join(' + ')} ${weightUnit}`;
}
