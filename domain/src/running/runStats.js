import { createCountStat, formatNumber } from '../numbers/numberText.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { getTypicalPace } from './zones.js';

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
  if (!steps.some(({ kind }) => kind === 'work'))
    return { value: formatPace(calculatePlannedPace(runTarget), distanceUnit), label };

  const zonePace = getTypicalPace(thresholdPaceSecPerKm, zone);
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

/** Returns three `{ value, label }`: the result of a logged run, or else its target. */
export function listRunStats({ focus, runTarget }, { thresholdPaceSecPerKm, distanceUnit }) {
  const { actualKm, actualSec, distanceKm, durationMin } = runTarget;
  if (actualKm !== null) {
    return listTimedStats({
      distanceKm: actualKm,
      durationSec: actualSec,
      timeLabel: 'time',
      distanceUnit,
    });
  }
  if (focus === 'race') {
    const durationSec = durationMin * SEC_PER_MIN;
    return listTimedStats({ distanceKm, durationSec, timeLabel: 'estimated', distanceUnit });
  }
  return listTargetStats(runTarget, { thresholdPaceSecPerKm, distanceUnit });
}
