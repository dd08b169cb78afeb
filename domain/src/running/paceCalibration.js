import { sumBy } from '../collections/collections.js';
import { clampNumber } from '../numbers/numbers.js';
import { listZones } from './zones.js';

const MAX_WEEKLY_PACE_CHANGE = 0.03;
// A planned run lasts whole minutes, so its average pace is only this exact.
const PLANNED_PACE_TOLERANCE = 0.02;
const PLANNED_DISTANCE_TOLERANCE = 0.2;
// The threshold paces of the 5 km times that the calculator accepts: 12 and 75 minutes.
const MIN_THRESHOLD_SEC_PER_KM = 153;
const MAX_THRESHOLD_SEC_PER_KM = 954;
const MAX_EASY_EFFORT = 4;
const MIN_LABOURED_EFFORT = 6;

function getTempoPaceRatio({ actualKm, actualSec, distanceKm, steps }) {
  // A much shorter or longer run had another share of warm-up, so its average does not compare.
  if (Math.abs(actualKm / distanceKm - 1) > PLANNED_DISTANCE_TOLERANCE) return null;
  const plannedPace = sumBy(steps, (step) => step.durationSec) / distanceKm;
  const paceRatio = actualSec / actualKm / plannedPace;
  return Math.abs(paceRatio - 1) <= PLANNED_PACE_TOLERANCE ? 1 : paceRatio;
}

// An easy run says nothing about the threshold unless its pace and its effort disagree.
function getEasyPaceRatio({ runTarget, effort }, thresholdPaceSecPerKm) {
  const { minSec, maxSec } = listZones(thresholdPaceSecPerKm)[1];
  const pace = runTarget.actualSec / runTarget.actualKm;
  if (pace < minSec && effort <= MAX_EASY_EFFORT) return pace / minSec;
  if (pace > maxSec && effort >= MIN_LABOURED_EFFORT) return pace / maxSec;
  return null;
}

/** Returns the threshold pace that `session` implies relative to the current one, or null. */
function getImpliedPaceRatio(session, thresholdPaceSecPerKm) {
  if (!session.runTarget?.actualKm) return null;
  if (session.focus === 'tempo') return getTempoPaceRatio(session.runTarget);
  const isSteadyEasyRun =
    ['easy', 'long'].includes(session.focus) && session.runTarget.steps.length === 1;
  return isSteadyEasyRun ? getEasyPaceRatio(session, thresholdPaceSecPerKm) : null;
}

/** Moves the threshold pace toward what the logged runs among `sessions` imply. */
export function calibrateThresholdPace(thresholdPaceSecPerKm, sessions) {
  const paceRatios = sessions
    .map((session) => getImpliedPaceRatio(session, thresholdPaceSecPerKm))
    .filter(Boolean);
  if (paceRatios.length === 0) return thresholdPaceSecPerKm;

  const meanChange = sumBy(paceRatios, (ratio) => ratio - 1) / paceRatios.length;
  const change = clampNumber(meanChange, -MAX_WEEKLY_PACE_CHANGE, MAX_WEEKLY_PACE_CHANGE);
  return clampNumber(
    thresholdPaceSecPerKm + Math.trunc(thresholdPaceSecPerKm * change),
    MIN_THRESHOLD_SEC_PER_KM,
    MAX_THRESHOLD_SEC_PER_KM,
  );
}
