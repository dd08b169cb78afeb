import { findMinBy, sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { getTypicalPace } from './zones.js';

export const MIN_RUN_MIN = 10;
export const MIN_QUALITY_RUN_MIN = 16;

export const RUN_WALK_STAGES = [
  { runMin: 1, walkMin: 2 },
  { runMin: 1.5, walkMin: 1.5 },
  { runMin: 2, walkMin: 1.5 },
  { runMin: 3, walkMin: 1.5 },
  { runMin: 4, walkMin: 1.5 },
  { runMin: 5, walkMin: 1 },
  { runMin: 8, walkMin: 1 },
  { runMin: 12, walkMin: 1 },
  { runMin: 16, walkMin: 1 },
];

const ZONES_BY_FOCUS = { easy: 2, long: 2, tempo: 4, interval: 5 };
const BRISK_WALK_SEC_PER_KM = 630;
const TEMPO = { workFraction: 0.45, maxWorkMin: 36, maxBlockMin: 12, jogMin: 2 };
const INTERVALS = { repeatFraction: 0.6, minCount: 3, maxCount: 7 };

function createStep(kind, zone, durationMin) {
  return { kind, zone, durationSec: durationMin * SEC_PER_MIN };
}

/** A null `zone` is walking. */
export function getStepPace(thresholdPaceSecPerKm, zone) {
  if (zone !== null) return getTypicalPace(thresholdPaceSecPerKm, zone);
  return Math.max(BRISK_WALK_SEC_PER_KM, getTypicalPace(thresholdPaceSecPerKm, 1));
}

// The warm-up and cool-down share the minutes that the repeats leave.
function createRepeatSteps(durationMin, { count, workMin, jogMin, zone }) {
  const repeats = Array.from({ length: count }, () => [
    createStep('jog', 1, jogMin),
    createStep('work', zone, workMin),
  ]);
  const easyMin = durationMin - count * workMin - (count - 1) * jogMin;
  const warmUpMin = Math.ceil(easyMin * 0.55);
  return [
    createStep('warmUp', 2, warmUpMin),
    ...repeats.flat().slice(1),
    createStep('coolDown', 1, easyMin - warmUpMin),
  ];
}

function createTempoSteps(durationMin) {
  const totalWorkMin = Math.min(durationMin * TEMPO.workFraction, TEMPO.maxWorkMin);
  const count = Math.ceil(totalWorkMin / TEMPO.maxBlockMin);
  return createRepeatSteps(durationMin, {
    count,
    workMin: Math.floor(totalWorkMin / count),
    jogMin: TEMPO.jogMin,
    zone: 4,
  });
}

function getIntervalLengths(durationMin) {
  if (durationMin < 28) return { workMin: 1, jogMin: 1 };
  return durationMin < 42 ? { workMin: 2, jogMin: 2 } : { workMin: 3, jogMin: 2 };
}

function createIntervalSteps(durationMin) {
  const { workMin, jogMin } = getIntervalLengths(durationMin);
  const fittingCount = Math.floor((durationMin * INTERVALS.repeatFraction) / (workMin + jogMin));
  const count = clampNumber(fittingCount, INTERVALS.minCount, INTERVALS.maxCount);
  return createRepeatSteps(durationMin, { count, workMin, jogMin, zone: 5 });
}

function createRunWalkSteps(durationMin, { runMin, walkMin }) {
  const warmUpMin = durationMin < 14 ? 3 : 5;
  const steps = [createStep('warmUp', null, warmUpMin)];
  let remainingMin = durationMin - warmUpMin;
  // The last run is shortened to fit, as long as it lasts three minutes or a whole repeat.
  while (remainingMin - walkMin >= Math.min(runMin, 3)) {
    const repeatRunMin = Math.min(runMin, remainingMin - walkMin);
    steps.push(createStep('run', 2, repeatRunMin), createStep('walk', null, walkMin));
    remainingMin -= repeatRunMin + walkMin;
  }
  return [...steps.slice(0, -1), createStep('coolDown', null, walkMin + remainingMin)];
}

function createSteps({ focus, durationMin, runWalkStage }) {
  if (runWalkStage !== null) return createRunWalkSteps(durationMin, RUN_WALK_STAGES[runWalkStage]);
  if (focus === 'tempo') return createTempoSteps(durationMin);
  if (focus === 'interval') return createIntervalSteps(durationMin);
  return [createStep('run', 2, durationMin)];
}

/** A tempo or interval run needs a whole `durationMin` of at least MIN_RUN_MIN. */
export function createTimedRunTarget({
  focus,
  durationMin,
  thresholdPaceSecPerKm,
  runWalkStage = null,
}) {
  const steps = createSteps({ focus, durationMin, runWalkStage });
  const distanceKm = sumBy(
    steps,
    (step) => step.durationSec / getStepPace(thresholdPaceSecPerKm, step.zone),
  );
  return {
    zone: ZONES_BY_FOCUS[focus],
    distanceKm,
    durationMin,
    steps,
    actualKm: null,
    actualSec: null,
  };
}

/** Returns the run of at most `maxMinutes` whose steps come closest to `distanceKm`. */
export function createRunTarget({ distanceKm, maxMinutes, ...runOptions }) {
  const createTarget = (minutes) =>
    createTimedRunTarget({
      ...runOptions,
      durationMin: clampNumber(minutes, MIN_RUN_MIN, maxMinutes),
    });
  // The average pace varies a little with the duration, so the estimate's neighbours are tried too.
  const estimatedMin = Math.round((maxMinutes * distanceKm) / createTarget(maxMinutes).distanceKm);
  const targets = [-2, -1, 0, 1, 2].map((offset) => createTarget(estimatedMin + offset));
  return {
    ...findMinBy(targets, (target) => Math.abs(target.distanceKm - distanceKm)),
    distanceKm,
  };
}
