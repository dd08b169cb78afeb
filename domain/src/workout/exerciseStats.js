import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { isLoadedExercise } from '../sessions/exercises.js';
import { convertFromKg } from '../units/units.js';
import { formatShortSet } from './setText.js';
import { calculateProvenMaxKg, findBestSet } from './workoutRecords.js';

const GAIN_WEEK_COUNT = 4;

export function getGainStartDate(today) {
  return addDays(today, -GAIN_WEEK_COUNT * DAYS_PER_WEEK);
}

/** Returns up to three `{ value, label }`: the maximum that `sets` prove, the best one, and the gain on `earlierSets`. */
export function listExerciseStats({ sets, earlierSets }, context) {
  const { exercise, profile } = context;
  const { weightUnit } = profile;
  const bestSet = findBestSet(sets, context);
  if (!bestSet) return [];

  const bestStat = { value: formatShortSet(bestSet, { exercise, weightUnit }), label: 'best set' };
  if (!isLoadedExercise(exercise) || exercise.repUnit !== 'rep') return [bestStat];

  const calculateMax = (set) => convertFromKg(calculateProvenMaxKg(set, context), weightUnit);
  const stats = [
    { value: formatNumber(calculateMax(bestSet)), label: `est. max, ${weightUnit}` },
    bestStat,
  ];
  const earlierBestSet = findBestSet(earlierSets, context);
  if (!earlierBestSet) return stats;

  const gain = formatSignedNumber(calculateMax(bestSet) - calculateMax(earlierBestSet));
  return [...stats, { value: gain, label: `${weightUnit} in ${GAIN_WEEK_COUNT} weeks` }];
}
