import { createCountStat, formatNumber } from '../numbers/numberText.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { getTypicalPace } from './zones.js';

function listTimedStats({ distanceKm, durationSec, timeLabel, distanceUnit }) {
  return [
    { value: formatNumber(convertFromKm(distanceKm, distanceUnit), 2), label: distanceUnit },
    { value: formatDuration(durationSec), label: timeLabel },
    { value: formatPace(durationSec / distanceKm, distanceUnit), label: `per ${distanceUnit}` },
  ];
}

function listTargetStats(
  { durationMin, distanceKm, zone },
  { thresholdPaceSecPerKm, distanceUnit },
) {
  const distance = formatNumber(convertFromKm(distanceKm, distanceUnit), 1);
  const pace = formatPace(getTypicalPace(thresholdPaceSecPerKm, zone), distanceUnit);
  return [
    createCountStat(durationMin, 'minute'),
    { value: distance, label: `${distanceUnit}, about` },
    { value: pace, label: `per ${distanceUnit}, Z${zone}` },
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
