import { groupBy } from '../collections/collections.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { formatRepeats, formatStepDuration, formatTrialDistance } from '../sessions/sessionText.js';
import { findNearestRaceDistance } from './raceDemands.js';
import { calculatePlannedPace } from './runStats.js';
import { ZONE_DESCRIPTIONS, formatZoneRange } from './zoneText.js';
import { listZones } from './zones.js';

const WALKING_EFFORT = 'Brisk walk';
const RACE_PACE_MARGIN = 0.015;
// Zones 1 and 5 are open-ended. These fractions of threshold speed close them for a step's target.
const SLOWEST_SPEED = 0.7;
const FASTEST_SPEED = 1.1;

const NAMES_BY_STEP_KIND = {
  warmUp: 'Warm up',
  jog: 'Easy jog',
  walk: 'Walk',
  coolDown: 'Cool down',
};
const WALKING_STEP_NAMES = { warmUp: 'Warm-up walk', coolDown: 'Cool-down walk' };
const RUN_STEP_NAMES = {
  recovery: 'Recovery run',
  long: 'Long run',
  runWalk: 'Run',
  walk: WALKING_EFFORT,
  ride: 'Easy ride',
  race: 'Race',
};
const WORK_STEP_NAMES = {
  hills: 'Uphill',
  strides: 'Stride',
  fartlek: 'Surge',
  timeTrial: 'Time trial',
};

/** Distinguishes the running that a session is for from its warm-up, breaks and cool-down. */
export function isMainStep({ kind }) {
  return kind === 'run' || kind === 'work';
}

/** Returns the short name that is shown and spoken while `step` is run. */
export function getStepName({ kind, zone, paceSecPerKm }, { workoutType }) {
  if (kind === 'run') return RUN_STEP_NAMES[workoutType] ?? 'Easy run';
  if (zone === null) return WALKING_STEP_NAMES[kind] ?? NAMES_BY_STEP_KIND.walk;
  if (kind !== 'work') return NAMES_BY_STEP_KIND[kind];
  return (
    WORK_STEP_NAMES[workoutType] ?? (paceSecPerKm ? 'Race pace' : ZONE_DESCRIPTIONS[zone].name)
  );
}

/** Returns `{ number, count }` if the step at `stepIndex` is one of several repeats, or else null. */
export function findRepeat(steps, stepIndex) {
  const step = steps[stepIndex];
  const isRepeat = ({ kind, zone }) => kind === step.kind && zone === step.zone;
  const count = steps.filter(isRepeat).length;
  if (!isMainStep(step) || count === 1) return null;
  return { number: steps.slice(0, stepIndex + 1).filter(isRepeat).length, count };
}

/** A race and a time trial go by distance. Returns null for any other step, which goes by time. */
export function getStepDistanceKm({ kind, durationSec, paceSecPerKm }, { workoutType, runTarget }) {
  if (workoutType === 'race') return runTarget.distanceKm;
  const isTrial = workoutType === 'timeTrial' && kind === 'work' && paceSecPerKm;
  return isTrial ? durationSec / paceSecPerKm : null;
}

/** Returns `{ minSec, maxSec }` per km, or null for walking and for work that goes by effort. */
export function getStepPaceRange(
  { kind, zone, paceSecPerKm },
  { workoutType, thresholdPaceSecPerKm },
) {
  if (zone === null || (workoutType === 'hills' && kind === 'work')) return null;
  if (paceSecPerKm)
    return {
      minSec: paceSecPerKm * (1 - RACE_PACE_MARGIN),
      maxSec: paceSecPerKm * (1 + RACE_PACE_MARGIN),
    };

  const { minSec, maxSec } = listZones(thresholdPaceSecPerKm)[zone - 1];
  return {
    minSec: minSec ?? thresholdPaceSecPerKm / FASTEST_SPEED,
    maxSec: maxSec ?? thresholdPaceSecPerKm / SLOWEST_SPEED,
  };
}

function describeMainSteps(steps, { workoutType, effort }) {
  const { kind, zone, paceSecPerKm } = steps[0];
  const repeats = formatRepeats(steps);
  if (workoutType === 'walk')
    return { title: `${repeats} walk`, detail: 'Brisk, but easy enough to talk' };
  if (workoutType === 'ride')
    return { title: `${repeats} ride`, detail: ZONE_DESCRIPTIONS[2].effort };
  if (kind === 'work' && workoutType === 'hills')
    return { title: `${repeats} uphill`, detail: 'Strong and tall, by effort' };
  if (kind === 'work' && workoutType === 'strides')
    return { title: `${repeats} strides`, detail: 'Quick and relaxed, not a sprint' };
  if (paceSecPerKm && workoutType === 'timeTrial')
    return {
      title: `${formatTrialDistance(steps[0])} time trial`,
      detail: 'Your best even effort',
    };
  if (paceSecPerKm) return { title: `${repeats} at race pace`, detail: effort };
  return { title: `${repeats} ${ZONE_DESCRIPTIONS[zone ?? 1].name.toLowerCase()}`, detail: effort };
}

function describeStepGroup(steps, workoutType) {
  const { kind, zone, durationSec } = steps[0];
  const duration = formatStepDuration(durationSec);
  const effort = zone === null ? WALKING_EFFORT : ZONE_DESCRIPTIONS[zone].effort;
  const timedEffort = `${duration}, ${effort.toLowerCase()}`;

  if (kind === 'warmUp' || kind === 'coolDown')
    return { title: NAMES_BY_STEP_KIND[kind], detail: timedEffort };
  if (kind === 'jog') return { title: `${duration} jog between`, detail: effort };
  if (kind === 'walk') return { title: `${duration} walk between`, detail: 'Get your breath back' };
  return describeMainSteps(steps, { workoutType, effort });
}

function describeRace(runTarget, distanceUnit) {
  const { distanceKm, zone, steps } = runTarget;
  const paceSecPerKm = steps[0].paceSecPerKm ?? calculatePlannedPace(runTarget);
  return {
    zone,
    title: `${RACE_DISTANCES[findNearestRaceDistance(distanceKm)].label} pace`,
    detail: `${ZONE_DESCRIPTIONS[zone].effort}. Start at the slower end.`,
    paceRange: formatZoneRange(getStepPaceRange({ zone, paceSecPerKm }, {}), distanceUnit),
  };
}

/** Returns `{ zone, title, detail, paceRange }` for each kind of step. `zone` and `paceRange` can be null. */
export function describeRunSteps(
  { focus, workoutType, runTarget },
  { thresholdPaceSecPerKm, distanceUnit },
) {
  if (focus === 'race') return [describeRace(runTarget, distanceUnit)];

  return [...groupBy(runTarget.steps, ({ kind, zone }) => `${kind} ${zone}`).values()].map(
    (steps) => {
      const range = getStepPaceRange(steps[0], { workoutType, thresholdPaceSecPerKm });
      return {
        zone: steps[0].zone,
        ...describeStepGroup(steps, workoutType),
        paceRange: range && formatZoneRange(range, distanceUnit),
      };
    },
  );
}
