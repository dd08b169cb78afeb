import { formatDate } from '../dates/dateFormats.js';
import { createCountStat, formatCount, formatNumber } from '../numbers/numberText.js';
import { convertFromKm } from '../units/units.js';

// `counts` is `{ workoutCount, setCount, runCount, runKm, activityCount }`.

const UPLOAD_FRACTION = 0.3;

export function countImportedRecords({ workoutCount, setCount, runCount, activityCount }) {
  return workoutCount + setCount + runCount + activityCount;
}

/** Returns a fraction from 0 to 1. The file goes up to the server, and its records come back down. */
export function calculateImportProgress(counts, { uploadProgress, downloadedCount }) {
  const downloadProgress = Math.min(1, downloadedCount / countImportedRecords(counts));
  return UPLOAD_FRACTION * uploadProgress + (1 - UPLOAD_FRACTION) * downloadProgress;
}

/** Formats as "12 workouts · 1 run", without the kinds that have no count. */
export function summarizeImportCounts({ workoutCount, runCount, activityCount }) {
  const parts = [
    workoutCount > 0 && formatCount(workoutCount, 'workout'),
    runCount > 0 && formatCount(runCount, 'run'),
    activityCount > 0 && formatCount(activityCount, 'activity', 'activities'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns up to four `{ value, label }` figures. */
export function listImportStats(counts, distanceUnit) {
  const { workoutCount, setCount, runCount, runKm, activityCount } = counts;
  const distance = convertFromKm(runKm, distanceUnit);
  const hasDistance = runCount > 0 && (workoutCount === 0 || activityCount === 0);
  const activityLabel = activityCount === 1 ? 'activity' : 'activities';
  const stats = [
    workoutCount > 0 && createCountStat(workoutCount, 'workout'),
    setCount > 0 && createCountStat(setCount, 'set'),
    runCount > 0 && createCountStat(runCount, 'run'),
    hasDistance && { value: formatNumber(distance, distance < 100 ? 1 : 0), label: distanceUnit },
    activityCount > 0 && { value: formatNumber(activityCount), label: activityLabel },
  ];
  return stats.filter(Boolean);
}

export function formatImportPeriod({ firstDate, lastDate }) {
  const dates = [...new Set([firstDate, lastDate])];
  return dates.map((date) => formatDate(date, 'D MMM YYYY')).join(' – ');
}
