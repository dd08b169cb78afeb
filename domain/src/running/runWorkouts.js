import { clampNumber } from '../numbers/numbers.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { predictFromThresholdSec } from './raceDemands.js';

// Each function returns the main steps of one workout. `level` counts the earned weeks in which the
// athlete did it, and `maxMin` is the most time that those steps may take.

const STRIDE_SEC = 20;
const STRIDE_JOG_SEC = 60;
const MIN_REPEAT_COUNT = 2;
const TIME_TRIAL_DISTANCES_KM = [5, 3, 2, 1];

export function createStep(kind, zone, durationMin) {
  return { kind, zone, durationSec: Math.round(durationMin * SEC_PER_MIN) };
}

/** Returns up to `count` repeats with a jog between them, as many as fit `maxMin`. */
function createRepeats({ count, workMin, jogMin, zone, jogZone = 1, maxMin }) {
  const fittingCount = Math.floor((maxMin + jogMin) / (workMin + jogMin));
  const length = clampNumber(fittingCount, MIN_REPEAT_COUNT, count);
  const pair = [createStep('jog', jogZone, jogMin), createStep('work', zone, workMin)];
  return Array(length).fill(pair).flat().slice(1);
}

function createStrides({ level, maxMin }) {
  const [workMin, jogMin] = [STRIDE_SEC / SEC_PER_MIN, STRIDE_JOG_SEC / SEC_PER_MIN];
  return createRepeats({
    count: Math.min(4 + Math.floor(level / 2), 8),
    workMin,
    jogMin,
    zone: 5,
    maxMin,
  });
}

function createHills({ level, maxMin }) {
  const workMin = level < 3 ? 0.5 : 1;
  const count = level < 3 ? 6 + 2 * level : Math.min(3 + level, 10);
  return createRepeats({ count, workMin, jogMin: workMin + 1, zone: 5, maxMin });
}

function createFartlek({ level, maxMin }) {
  const workMin = level < 2 || maxMin < 18 ? 1 : 2;
  return createRepeats({
    count: Math.min(6 + level, 10),
    workMin,
    jogMin: workMin,
    zone: 4,
    jogZone: 2,
    maxMin,
  });
}

function createTempo({ level, maxMin }) {
  return [createStep('work', 4, Math.min(15 + 3 * level, 35, maxMin))];
}

function createCruiseIntervals({ level, maxMin }) {
  const workMin = clampNumber(Math.floor((maxMin - 2) / 3), 3, Math.min(5 + level, 10));
  return createRepeats({ count: 4, workMin, jogMin: 1, zone: 4, maxMin });
}

function createShortRepeats({ level, maxMin }) {
  return createRepeats({ count: Math.min(8 + level, 14), workMin: 1, jogMin: 1, zone: 5, maxMin });
}

function createLongRepeats({ level, maxMin }) {
  const workMin = clampNumber(Math.floor(maxMin / 6), 2, level < 3 ? 3 : 4);
  return createRepeats({
    count: Math.min(4 + level, 6),
    workMin,
    jogMin: workMin < 3 ? 1.5 : 2,
    zone: 5,
    maxMin,
  });
}

function createProgression({ level, maxMin }) {
  const workMin = Math.min(15 + 3 * level, 36, maxMin);
  const thresholdMin = Math.floor(workMin / 3);
  return [createStep('work', 3, workMin - thresholdMin), createStep('work', 4, thresholdMin)];
}

function createRacePaceStep({ zone, paceSecPerKm }, durationMin) {
  return { ...createStep('work', zone, durationMin), paceSecPerKm };
}

// The faster the race, the shorter the stretches in which its pace is practised.
function createRacePace({ level, maxMin, race }) {
  const { firstMin, stepMin, maxStretchMin } = race.practice;
  const totalMin = Math.min(firstMin + stepMin * level, maxMin);
  if (totalMin <= maxStretchMin) return [createRacePaceStep(race, totalMin)];

  const count = Math.ceil(totalMin / maxStretchMin);
  const workMin = Math.floor(Math.min(totalMin, maxMin - 2 * (count - 1)) / count);
  return createRepeats({ count, workMin, jogMin: 2, zone: race.zone, maxMin }).map((step) =>
    step.kind === 'work' ? createRacePaceStep(race, workMin) : step,
  );
}

function createFastFinish({ level, maxMin, race }) {
  if (!race?.isLong) return [createStep('work', 3, Math.min(8 + 2 * level, 20, maxMin))];
  const { firstMin, stepMin, maxStretchMin } = race.practice;
  return [createRacePaceStep(race, Math.min(firstMin + stepMin * level, maxStretchMin, maxMin))];
}

function createTimeTrial({ maxMin, thresholdPaceSecPerKm }) {
  const predictSec = (distanceKm) => predictFromThresholdSec(thresholdPaceSecPerKm, distanceKm);
  const distanceKm =
    TIME_TRIAL_DISTANCES_KM.find((km) => predictSec(km) <= maxMin * SEC_PER_MIN) ?? 1;
  const durationSec = Math.round(predictSec(distanceKm));
  return [{ kind: 'work', zone: 5, durationSec, paceSecPerKm: durationSec / distanceKm }];
}

/** By `workoutType`. `share` is the most of the run's time that its main steps take. */
export const RUN_WORKOUTS = {
  strides: { createSteps: createStrides, share: 0.35 },
  hills: { createSteps: createHills, share: 0.55 },
  fartlek: { createSteps: createFartlek, share: 0.55 },
  tempo: { createSteps: createTempo, share: 0.45 },
  cruiseIntervals: { createSteps: createCruiseIntervals, share: 0.52 },
  shortRepeats: { createSteps: createShortRepeats, share: 0.55 },
  longRepeats: { createSteps: createLongRepeats, share: 0.58 },
  progression: { createSteps: createProgression, share: 0.45 },
  racePace: { createSteps: createRacePace, share: 0.65 },
  fastFinish: { createSteps: createFastFinish, share: 0.33 },
  timeTrial: { createSteps: createTimeTrial, share: 0.58 },
};
