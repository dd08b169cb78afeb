import { groupBy } from '../collections/collections.js';
import { formatNumber } from '../numbers/numberText.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { formatRepeats, formatStepDuration } from '../sessions/sessionText.js';
import { findNearestRaceDistance } from './raceDemands.js';
import { calculatePlannedPace } from './runStats.js';
import { ZONE_DESCRIPTIONS, formatZoneRange } from './zoneText.js';
import { listZones } from './zones.js';

const WALKING_EFFORT = 'Brisk walk';
const RACE_PACE_MARGIN = 0.015;
// Zones 1 and 5 are open-ended. These fractions of threshold speed close them for a step's target.
const SLOWEST_SPEED = 0.7;
const FASTEST_SPEED = 1.1;

/** Distinguishes the running that a session is for from its warm-up, breaks and cool-down. */
export function isMainStep({ kind }) {
  return kind === 'run' || kind === 'work';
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
  const { kind, zone, durationSec, paceSecPerKm } = steps[0];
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
      title: `${formatNumber(durationSec / paceSecPerKm)}K time trial`,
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

  if (kind === 'warmUp') return { title: 'Warm up', detail: timedEffort };
  if (kind === 'coolDown') return { title: 'Cool down', detail: timedEffort };
  if (kind === 'jog') return { title: `${duration} jog between`, detail: effort };
  if (kind === 'walk') return { title: `${duration} walk between`, detail: 'Get your breath back' };
  return describeMainSteps(steps, { workoutType, effort });
}

function describeRace(runTarget, distanceUnit) {
  const { distanceKm, zone, steps } = runTarget;
  const paceSecPerKm = steps[0].paceSecPerKm ?? calculatePlannedPace(runTarget);
  return {
    title: `${RACE_DISTANCES[findNearestRaceDistance(distanceKm)].label} pace`,
    detail: `${ZONE_DESCRIPTIONS[zone].effort}. Start at the slower end.`,
    paceRange: formatZoneRange(getStepPaceRange({ zone, paceSecPerKm }, {}), distanceUnit),
  };
}

/** Returns `{ title, detail, paceRange }` for each kind of step. `paceRange` can be null. */
export function describeRunSteps(
  { focus, workoutType, runTarget },
  { thresholdPaceSecPerKm, distanceUnit },
) {
  if (focus === 'race') return [describeRace(runTarget, distanceUnit)];

  return [...groupBy(runTarget.steps, ({ kind, zone }) => `${kind} ${zone}`).values()].map(
    (steps) => {
      const range = getStepPaceRange(steps[0], { workoutType, thresholdPaceSecPerKm });
      return {
        ...describeStepGroup(steps, workoutType),
        paceRange: range && formatZoneRange(range, distanceUnit),
      };
    },
  );
}
