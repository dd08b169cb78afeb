import { sumBy } from '../collections/collections.js';
import { createCountStat, formatNumber } from '../numbers/numberText.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { getStepPace } from './runSteps.js';

/** The labels below a distance and a pace, by `distanceUnit`. */
export const UNIT_LABELS = {
  km: { distance: 'km', pace: 'per km' },
  mi: { distance: 'miles', pace: 'per mile' },
};

export function calculatePlannedPace({ durationMin, distanceKm }) {
  return (durationMin * SEC_PER_MIN) / distanceKm;
}

function createDistanceStat(distanceKm, { distanceUnit, decimalCount }) {
  const value = formatNumber(convertFromKm(distanceKm, distanceUnit), decimalCount);
  const isOneMile = value === '1' && distanceUnit === 'mi';
  return { value, label: isOneMile ? 'mile' : UNIT_LABELS[distanceUnit].distance };
}

function createPaceStat(paceSecPerKm, distanceUnit) {
  return { value: formatPace(paceSecPerKm, distanceUnit), label: UNIT_LABELS[distanceUnit].pace };
}

function listTimedStats({ distanceKm, durationSec, timeLabel, distanceUnit }) {
  return [
    createDistanceStat(distanceKm, { distanceUnit, decimalCount: 2 }),
    { value: formatDuration(durationSec), label: timeLabel },
    createPaceStat(durationSec / distanceKm, distanceUnit),
  ];
}

// Repeats are run at the pace of their zone, and hills by effort. Any other run shows the average
// that its log expects.
function createIntensityStat({ workoutType, runTarget }, { thresholdPaceSecPerKm, distanceUnit }) {
  const { steps, zone } = runTarget;
  const workSteps = steps.filter((step) => step.kind === 'work' && step.zone === zone);
  if (workoutType === 'hills') return createCountStat(workSteps.length, 'hill');
  if (workSteps.length === 0) return createPaceStat(calculatePlannedPace(runTarget), distanceUnit);

  const { value, label } = createPaceStat(
    getStepPace(thresholdPaceSecPerKm, workSteps.at(-1)),
    distanceUnit,
  );
  return { value, label: `${label}, Z${zone}` };
}

/** Returns three `{ value, label }`. */
export function listRunLogStats({ distanceKm, durationSec }, { distanceUnit }) {
  return listTimedStats({ distanceKm, durationSec, timeLabel: 'time', distanceUnit });
}

/** Returns `{ value, label }` for each figure of a run's target. */
export function listRunStats(session, { thresholdPaceSecPerKm, distanceUnit }) {
  const { distanceKm, durationMin } = session.runTarget;
  if (session.focus === 'race') {
    const durationSec = sumBy(session.runTarget.steps, (step) => step.durationSec);
    return listTimedStats({ distanceKm, durationSec, timeLabel: 'target', distanceUnit });
  }

  const duration = createCountStat(durationMin, 'minute');
  if (session.workoutType === 'ride') return [duration, { value: 'Easy', label: 'effort' }];
  return [
    duration,
    createDistanceStat(distanceKm, { distanceUnit, decimalCount: 1 }),
    createIntensityStat(session, { thresholdPaceSecPerKm, distanceUnit }),
  ];
}
