import { BEST_EFFORT_DISTANCES, listBestEfforts } from '../recording/bestEfforts.js';
import { calculateRunPace } from '../running/runLog.js';
import { formatDuration, formatPaceWithUnit } from '../units/durations.js';
import { formatDistance } from '../units/units.js';

// Best times are rounded to whole seconds.
const PACE_TOLERANCE_SEC = 1;

function getRecordNoun({ workoutType }) {
  return workoutType === 'walk' ? 'walk' : 'run';
}

function listBestTimes(recordRuns) {
  const bestTimes = Object.entries(BEST_EFFORT_DISTANCES)
    .filter(([distance]) => recordRuns[distance])
    .map(([distance, { label, distanceKm }]) => {
      const runLog = recordRuns[distance];
      const { durationSec } = listBestEfforts(runLog).find(
        (effort) => effort.distance === distance,
      );
      return { label, durationSec, paceSecPerKm: durationSec / distanceKm, runLog };
    });

  // A typed 10K has no 5K time, but proves that a slower 5K is no record.
  return bestTimes.filter(({ paceSecPerKm }, index) =>
    bestTimes
      .slice(index + 1)
      .every((longer) => paceSecPerKm <= longer.paceSecPerKm + PACE_TOLERANCE_SEC),
  );
}

/**
 * Returns `{ title, value, detail, runLog }` for the run logs of `recordRuns`, whose keys are those
 * of BEST_EFFORT_DISTANCES, 'longest' and 'fastest'.
 */
export function listRunBests(recordRuns, distanceUnit) {
  const { longest, fastest } = recordRuns;
  const formatRunDistance = (runLog) => formatDistance(runLog.distanceKm, distanceUnit);
  const formatRunPace = (runLog) => formatPaceWithUnit(calculateRunPace(runLog), distanceUnit);

  return [
    ...listBestTimes(recordRuns).map(({ label, durationSec, paceSecPerKm, runLog }) => ({
      title: label,
      value: formatDuration(durationSec),
      detail: formatPaceWithUnit(paceSecPerKm, distanceUnit),
      runLog,
    })),
    longest && {
      title: `Longest ${getRecordNoun(longest)}`,
      value: formatRunDistance(longest),
      detail: formatRunPace(longest),
      runLog: longest,
    },
    fastest && {
      title: `Fastest ${getRecordNoun(fastest)}`,
      value: formatRunPace(fastest),
      detail: formatRunDistance(fastest),
      runLog: fastest,
    },
  ].filter(Boolean);
}
