import { formatShortDate } from '../dates/dateFormats.js';
import { formatNumber, formatPercentMagnitude, formatSignedNumber } from '../numbers/numberText.js';
import { ACTIVITY_LABELS, GOAL_LABELS } from '../profile/answerText.js';
import { formatHeight, formatWeight } from '../units/units.js';
import { calculatePlannedChangeKg, findWeightGoal } from './weightGoal.js';

function listExpenditureSteps(derivation, profile) {
  const { measured, weightKg, restingKcal, activityFactor, activityKcal } = derivation;
  if (measured) {
    const detail = `Follows your food log and weigh-ins in small steps, last on ${formatShortDate(measured.date)}`;
    return [
      { kind: 'measured', title: 'What you burn', detail, figure: formatNumber(measured.kcal) },
    ];
  }
  const weight = formatWeight(weightKg, profile.weightUnit);
  const height = formatHeight(profile.heightCm, profile.heightUnit);
  return [
    {
      kind: 'resting',
      title: 'At rest',
      detail: `${weight} and ${height}\nMifflin–St Jeor formula`,
      figure: formatNumber(restingKcal),
    },
    {
      kind: 'activity',
      title: 'Activity',
      detail: `${ACTIVITY_LABELS[profile.activity]}, ×\u00a0${activityFactor}`,
      figure: formatSignedNumber(activityKcal),
    },
  ];
}

function listTrainingSteps({ trainingKcal, measured }) {
  if (trainingKcal === 0) return [];
  const reference = measured ? 'at that check-in' : 'your activity level covers';

  return [
    {
      kind: 'training',
      title: 'This week’s training',
      detail: `${trainingKcal > 0 ? 'More' : 'Less'} than ${reference}`,
      figure: formatSignedNumber(trainingKcal),
    },
  ];
}

function describeGoalEffect(targets, profile) {
  const { goalChange, limit } = targets.derivation;
  const weightGoal = findWeightGoal(profile);
  if (limit) return 'limited';
  if (weightGoal) {
    const pace = formatWeight(Math.abs(calculatePlannedChangeKg(targets)), profile.weightUnit);
    return `${pace} a week to ${formatWeight(weightGoal.weightKg, profile.weightUnit)}`;
  }
  if (goalChange === 0) return 'no change';
  return `${formatPercentMagnitude(goalChange)} ${goalChange < 0 ? 'less' : 'more'}`;
}

function createGoalStep(targets, profile) {
  const figure = formatSignedNumber(targets.derivation.goalKcal);
  if (targets.source === 'custom')
    return { kind: 'custom', title: 'Your choice', detail: 'You set your own targets', figure };
  const detail = `${GOAL_LABELS[profile.goal]}, ${describeGoalEffect(targets, profile)}`;
  return { kind: 'goal', title: 'Goal', detail, figure };
}

/** Returns `{ kind, title, detail, figure }` steps whose figures add up to the kcal of `targets`. */
export function listDerivationSteps(targets, profile) {
  return [
    ...listExpenditureSteps(targets.derivation, profile),
    ...listTrainingSteps(targets.derivation),
    createGoalStep(targets, profile),
  ];
}
