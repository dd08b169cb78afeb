import { createCountStat, formatNumber } from '../numbers/numberText.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { getStepPace } from './runSteps.js';

export function calculatePlannedPace({ durationMin, distanceKm }) {
  return (durationMin * SEC_PER_MIN) / distanceKm;
}

function listTimedStats({ distanceKm, durationSec, timeLabel, distanceUnit }) {
  return [
    { value: formatNumber(convertFromKm(distanceKm, distanceUnit), 2), label: distanceUnit },
    { value: formatDuration(durationSec), label: timeLabel },
    { value: formatPace(durationSec / distanceKm, distanceUnit), label: `per ${distanceUnit}` },
  ];
}

// Repeats are run at the pace of their zone. Any other run shows the average that its log expects.
function createTargetPaceStat(runTarget, { thresholdPaceSecPerKm, distanceUnit }) {
  const { steps, zone } = runTarget;
  const label = `per ${distanceUnit}`;
  const workStep = steps.findLast((step) => step.kind === 'work' && step.zone === zone);
  if (!workStep) return { value: formatPace(calculatePlannedPace(runTarget), distanceUnit), label };

  const zonePace = getStepPace(thresholdPaceSecPerKm, workStep);
  return { value: formatPace(zonePace, distanceUnit), label: `${label}, Z${zone}` };
}

function listTargetStats(runTarget, { thresholdPaceSecPerKm, distanceUnit }) {
  const distance = formatNumber(convertFromKm(runTarget.distanceKm, distanceUnit), 1);
  return [
    createCountStat(runTarget.durationMin, 'minute'),
    { value: distance, label: `${distanceUnit}, about` },
    createTargetPaceStat(runTarget, { thresholdPaceSecPerKm, distanceUnit }),
  ];
}

/** Returns three `{ value, label }`. */
export function listRunLogStats({ distanceKm, durationSec }, { distanceUnit }) {
  return listTimedStats({ distanceKm, durationSec, timeLabel: 'time', distanceUnit });
}

/** Returns three `{ value, label }` for the target of a run. */
export function listRunStats({ focus, runTarget }, { thresholdPaceSecPerKm, distanceUnit }) {
  const { distanceKm, durationMin } = runTarget;
  if (focus === 'race') {
    const durationSec = durationMin * SEC_PER_MIN;
    return listTimedStats({ distanceKm, durationSec, timeLabel: 'estimated', distanceUnit });
  }
  return listTargetStats(runTarget, { thresholdPaceSecPerKm, distanceUnit });
}
