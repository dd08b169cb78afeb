import { roundToDecimals } from '../numbers/numbers.js';
import { convertToCm, convertToKg, convertToKm } from '../units/units.js';
import { profileSchema } from './profileSchema.js';

const QUANTITIES_BY_UNIT_FIELD = {
  weightUnit: { fields: ['weightKg'], convertToMetric: convertToKg },
  distanceUnit: { fields: ['weeklyRunKm', 'longestRunKm'], convertToMetric: convertToKm },
  heightUnit: {
    fields: ['heightCm'],
    convertToMetric: (height, unit) =>
      unit === 'cm' ? height : convertToCm({ feet: height, inches: 0 }),
  },
};

function isTypedNumber(field, answers, savedAnswers) {
  // No number is a height in both units, so a valid height was typed in the right one.
  if (field === 'heightCm' && profileSchema.fields.heightCm.isValidSync(answers.heightCm))
    return false;
  return Number.isFinite(answers[field]) && answers[field] !== savedAnswers[field];
}

/**
 * Returns the changes to a form's `answers` when `unitField` becomes `unit`. A number typed in the
 * form stays and takes the new unit. A quantity from `savedAnswers` stays the same quantity.
 */
export function calculateUnitChanges({ answers, savedAnswers, unitField, unit }) {
  const { fields, convertToMetric } = QUANTITIES_BY_UNIT_FIELD[unitField];
  const changes = { [unitField]: unit };
  for (const field of fields.filter((name) => isTypedNumber(name, answers, savedAnswers))) {
    const typedNumber = roundToDecimals(answers[field] / convertToMetric(1, answers[unitField]), 6);
    changes[field] = convertToMetric(typedNumber, unit);
  }
  return changes;
}
