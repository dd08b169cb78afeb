import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { listBestEfforts } from '../recording/bestEfforts.js';
import { calculateRunPace } from '../running/runLog.js';
import { formatDuration, formatPaceWithUnit } from '../units/durations.js';
import { formatDistance } from '../units/units.js';

function describeBestTime(runLog, distance, distanceUnit) {
  const { label, distanceKm } = RACE_DISTANCES[distance];
  const { durationSec } = listBestEfforts(runLog).find((effort) => effort.distance === distance);
  const detail = formatPaceWithUnit(durationSec / distanceKm, distanceUnit);
  return { title: label, value: formatDuration(durationSec), detail };
}

function describeRunBest(runLog, key, distanceUnit) {
  const distance = formatDistance(runLog.distanceKm, distanceUnit);
  const pace = formatPaceWithUnit(calculateRunPace(runLog), distanceUnit);
  if (key === 'longest') return { title: 'Longest run', value: distance, detail: pace };
  if (key === 'fastest') return { title: 'Fastest run', value: pace, detail: distance };
  return describeBestTime(runLog, key, distanceUnit);
}

/**
 * Returns `{ title, value, detail, runLog }` for each run log of `recordRuns`, whose keys are
 * those of RACE_DISTANCES, 'longest' and 'fastest'.
 */
export function listRunBests(recordRuns, distanceUnit) {
  return [...Object.keys(RACE_DISTANCES), 'longest', 'fastest']
    .filter((key) => recordRuns[key])
    .map((key) => ({
      ...describeRunBest(recordRuns[key], key, distanceUnit),
      runLog: recordRuns[key],
    }));
}
