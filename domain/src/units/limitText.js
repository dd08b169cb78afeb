import { formatNumber } from '../numbers/numberText.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { convertFromKg, convertFromKm, convertToCm, formatHeight } from './units.js';

// Each function is a `formatQuantity` for `createQuantitySchema`. `roundNumber` is Math.ceil for a
// minimum and Math.floor for a maximum, so that the stated limit is itself accepted.

// A smaller limit, such as 26.2 mi, keeps one decimal.
const MIN_WHOLE_LIMIT = 50;

function formatLimit(limit, unit, roundNumber) {
  const scale = limit < MIN_WHOLE_LIMIT ? 10 : 1;
  const roundedLimit = roundNumber(roundToDecimals(limit * scale, 6)) / scale;
  return `${formatNumber(roundedLimit, 1)} ${unit}`;
}

export function formatWeightLimit(weightKg, { weightUnit }, roundNumber) {
  return formatLimit(convertFromKg(weightKg, weightUnit), weightUnit, roundNumber);
}

export function formatDistanceLimit(distanceKm, { distanceUnit }, roundNumber) {
  return formatLimit(convertFromKm(distanceKm, distanceUnit), distanceUnit, roundNumber);
}

export function formatHeightLimit(heightCm, { heightUnit }, roundNumber) {
  const stepCm = heightUnit === 'cm' ? 1 : convertToCm({ feet: 0, inches: 1 });
  return formatHeight(roundNumber(heightCm / stepCm) * stepCm, heightUnit);
}
