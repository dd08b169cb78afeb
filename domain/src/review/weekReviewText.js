import { formatWeekRange } from '../dates/dateFormats.js';
import { getWeekEnd } from '../dates/dates.js';
import { formatCount, formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { describeAdjustments } from '../planning/adjustmentText.js';
import { getAerobicNouns } from '../planning/aerobicText.js';
import { MIN_SWAP_PAIN } from '../planning/pain.js';
import { getAreaName } from '../profile/profileOptions.js';
import { convertFromKg, convertFromKm } from '../units/units.js';

const MIN_SEVERE_PAIN = 7;

// A scale is `{ unit, convert, decimalCount }`: how a stored metric value is displayed.
function createScales({ distanceUnit, weightUnit }) {
  return {
    sets: { unit: 'sets', convert: Number, decimalCount: 0 },
    distance: {
      unit: distanceUnit,
      convert: (km) => convertFromKm(km, distanceUnit),
      decimalCount: 1,
    },
    intake: { unit: 'kcal', convert: Number, decimalCount: 0 },
    weight: { unit: weightUnit, convert: (kg) => convertFromKg(kg, weightUnit), decimalCount: 1 },
  };
}

function formatValue(value, { convert, decimalCount }) {
  return formatNumber(convert(value), decimalCount);
}

function describeChange({ actual, previous }, scale) {
  if (previous === null) return null;
  // Each week is rounded first, so that the difference is that of the two figures on screen.
  const [value, previousValue] = [actual, previous].map((total) =>
    roundToDecimals(scale.convert(total), scale.decimalCount),
  );
  const difference = formatSignedNumber(value - previousValue, scale.decimalCount);
  return difference === '0' ? 'Same as week before' : `${difference} vs week before`;
}

function describeMeasure(measure, scale) {
  return {
    value: formatValue(measure.actual, scale),
    unit: scale.unit,
    changeText: describeChange(measure, scale),
  };
}

function describeVolume(measure, scale) {
  const { actual, planned } = measure;
  return {
    ...describeMeasure(measure, scale),
    progress: planned ? actual / planned : 0,
    planText: planned ? `of ${formatValue(planned, scale)} planned` : 'None planned',
  };
}

function describeIntake(intake, scale) {
  return {
    ...describeVolume(intake, scale),
    title: `Intake · ${formatCount(intake.dayCount, 'day')}`,
    unit: 'kcal a day',
  };
}

function describeWeightPlan({ plannedChange }, scale) {
  const difference = formatSignedNumber(scale.convert(plannedChange), scale.decimalCount);
  return difference === '0' ? 'Plan: hold steady' : `Plan: about ${difference} ${scale.unit}`;
}

/**
 * Returns `{ kind, title, value, unit, progress, planText, changeText }` for each logged measure of
 * the `review` of `week`. `progress` and `changeText` are null where there is nothing to compare.
 */
export function describeWeekReview({ sets, distanceKm, intakeKcal, weightKg }, units, week) {
  const scales = createScales(units);
  return [
    { kind: 'sets', title: 'Lifting', ...describeVolume(sets, scales.sets) },
    {
      kind: 'distance',
      title: getAerobicNouns(week).title,
      ...describeVolume(distanceKm, scales.distance),
    },
    intakeKcal.actual !== null && { kind: 'intake', ...describeIntake(intakeKcal, scales.intake) },
    weightKg.actual !== null && {
      kind: 'weight',
      title: 'Weight',
      ...describeMeasure(weightKg, scales.weight),
      progress: null,
      planText: describeWeightPlan(weightKg, scales.weight),
    },
  ].filter(Boolean);
}

/** Returns the `{ value, label, isWarning }` figures of a submitted `checkIn`. */
export function listCheckInStats({ effort, jointPain, painArea }, { sessions }) {
  const area = painArea ? getAreaName(painArea) : 'joint';
  return [
    { value: `${sessions.actual} / ${sessions.planned}`, label: 'sessions done', isWarning: false },
    { value: String(effort), label: 'effort', isWarning: false },
    { value: String(jointPain), label: `${area} pain`, isWarning: jointPain >= MIN_SWAP_PAIN },
  ];
}

/** Returns `{ title, message }` for severe pain, or for pain at two check-ins in a row, or null. */
export function describePainWarning({ jointPain, painArea }, previousCheckIn) {
  const isSevere = jointPain >= MIN_SEVERE_PAIN;
  const isRepeated = jointPain >= MIN_SWAP_PAIN && previousCheckIn?.jointPain >= MIN_SWAP_PAIN;
  if (!isSevere && !isRepeated) return null;

  const cause = isSevere ? `Pain of ${jointPain} out of 10` : 'Pain two weeks in a row';
  return {
    title: `Get your ${getAreaName(painArea)} checked`,
    message: `${cause} needs more than an easier week. Skip anything that hurts, and see a physical therapist or a doctor.`,
  };
}

// Only what the week earned: pain, weight and intake stay private.
function listHighlights(adjustments, units) {
  const earned = adjustments.filter(({ reason, change }) => reason === 'manageable' && change > 0);
  return describeAdjustments(earned, units)
    .flatMap(({ lines }) => lines)
    .map(({ title, badge }) => `${title} ${badge}`);
}

/** Returns the share card of the reviewed `week`, or null if it holds no training. */
export function createWeekAchievement({ week, review, adjustments, units, today }) {
  const { sessions, sets, distanceKm } = review;
  const scales = createScales(units);
  const volumeStats = [
    { total: sets.actual, scale: scales.sets },
    { total: distanceKm.actual, scale: scales.distance },
  ]
    .filter(({ total }) => total > 0)
    .map(({ total, scale }) => ({ value: formatValue(total, scale), label: scale.unit }));
  if (volumeStats.length === 0) return null;

  const endDate = getWeekEnd(week.startDate);
  return {
    kind: 'week',
    title: `Week ${week.index}`,
    subtitle: formatWeekRange(week.startDate),
    date: today < endDate ? today : endDate,
    stats: [{ value: `${sessions.actual}/${sessions.planned}`, label: 'sessions' }, ...volumeStats],
    highlights: listHighlights(adjustments, units),
  };
}
