import { formatNumber } from '../numbers/numberText.js';

// Storage is metric and unrounded. These functions convert at input and at display.

const KG_PER_WEIGHT_UNIT = { kg: 1, lb: 0.45359237 };
const KM_PER_DISTANCE_UNIT = { km: 1, mi: 1.609344 };
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export const WEIGHT_UNITS = Object.keys(KG_PER_WEIGHT_UNIT);
export const DISTANCE_UNITS = Object.keys(KM_PER_DISTANCE_UNIT);
export const HEIGHT_UNITS = ['cm', 'ft'];
export const METRIC_UNITS = { weightUnit: 'kg', distanceUnit: 'km', heightUnit: 'cm' };

export function convertToKg(weight, weightUnit = 'kg') {
  return weight * KG_PER_WEIGHT_UNIT[weightUnit];
}

export function convertFromKg(weightKg, weightUnit = 'kg') {
  return weightKg / KG_PER_WEIGHT_UNIT[weightUnit];
}

export function convertToKm(distance, distanceUnit = 'km') {
  return distance * KM_PER_DISTANCE_UNIT[distanceUnit];
}

export function convertFromKm(distanceKm, distanceUnit = 'km') {
  return distanceKm / KM_PER_DISTANCE_UNIT[distanceUnit];
}

export function convertToCm({ feet, inches }) {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export function convertToFeetAndInches(heightCm) {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function formatWeight(weightKg, weightUnit = 'kg') {
  return `${formatNumber(convertFromKg(weightKg, weightUnit), 1)} ${weightUnit}`;
}

export function formatDistance(distanceKm, distanceUnit = 'km') {
  return `${formatNumber(convertFromKm(distanceKm, distanceUnit), 1)} ${distanceUnit}`;
}

export function formatHeight(heightCm, heightUnit = 'cm') {
  if (heightUnit === 'cm') return `${formatNumber(heightCm)} cm`;
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}

/** `measurementSystem` is the locale's: 'metric', 'us' or 'uk'. */
export function getDefaultUnits(measurementSystem) {
  if (measurementSystem === 'us') return { weightUnit: 'lb', distanceUnit: 'mi', heightUnit: 'ft' };
  if (measurementSystem === 'uk') return { weightUnit: 'kg', distanceUnit: 'mi', heightUnit: 'ft' };
  return METRIC_UNITS;
}
