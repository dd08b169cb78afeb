import { findMinBy, sumBy } from '../collections/collections.js';
import { formatCount } from '../numbers/numberText.js';
import { clampNumber } from '../numbers/numbers.js';
import { calculateRunPace } from '../running/runLog.js';
import { UNIT_LABELS } from '../running/runStats.js';
import { formatZoneRange } from '../running/zoneText.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm, convertToKm, formatDistance } from '../units/units.js';
import { BEST_EFFORT_DISTANCES, listBestEfforts } from './bestEfforts.js';
import { comparePace } from './runStatus.js';

// A pace row is `{ label, pace, barShare, comparison }`. A faster pace has a longer bar.

const REFERENCE_BAR_SHARE = 0.7;
const BAR_SHARE_PER_SPEED_RATIO = 2;
const MIN_BAR_SHARE = 0.08;
const MIN_LAST_SPLIT_SHARE = 0.1;
const MIN_REPORTED_UNTRACKED_SEC = 60;

function createPaceRow({ label, pace, referencePace, distanceUnit }) {
  const barShare = REFERENCE_BAR_SHARE + (referencePace / pace - 1) * BAR_SHARE_PER_SPEED_RATIO;
  return {
    label,
    pace: formatPace(pace, distanceUnit),
    barShare: clampNumber(barShare, MIN_BAR_SHARE, 1),
    comparison: null,
  };
}

// A workout's repeats are its work steps, and those of a run/walk are its stretches of running.
function listRepeatSteps(steps) {
  const listSteps = (kind) => steps.filter((step) => step.kind === kind && calculateRunPace(step));
  if (listSteps('work').length > 0) return listSteps('work');
  return listSteps('run').length > 1 ? listSteps('run') : [];
}

function getRepeatsTitle(rows) {
  if (!rows[0].comparison) return formatCount(rows.length, 'repeat');
  const onPaceCount = rows.filter(({ comparison }) => comparison === 'onPace').length;
  if (rows.length > 1) return `${onPaceCount} of ${rows.length} repeats on pace`;
  const outcome = { onPace: 'on pace', fast: 'faster than target', slow: 'slower than target' };
  return `Main effort ${outcome[rows[0].comparison]}`;
}

/** Returns `{ title, subtitle, rows }` for the repeats of `recording`, or null if it has none. */
export function describeRepeats({ steps = [] }, distanceUnit) {
  const repeats = listRepeatSteps(steps);
  if (repeats.length === 0) return null;

  const referencePace = sumBy(repeats, calculateRunPace) / repeats.length;
  const rows = repeats.map((step, index) => {
    const pace = calculateRunPace(step);
    return {
      ...createPaceRow({ label: String(index + 1), pace, referencePace, distanceUnit }),
      comparison: step.paceRange ? comparePace(pace, step.paceRange, distanceUnit) : null,
    };
  });
  const ranges = repeats.flatMap(({ paceRange }) =>
    paceRange ? formatZoneRange(paceRange, distanceUnit) : [],
  );
  const target = `Target ${[...new Set(ranges)].join(', then ')} ${UNIT_LABELS[distanceUnit].pace}`;
  return {
    title: getRepeatsTitle(rows),
    subtitle: ranges.length > 0 ? target : 'Run by effort',
    rows,
  };
}

/** Returns `{ title, subtitle, rows }` for the splits of `recording`, or null if it has none. */
export function describeSplits({ splitsSec, measuredKm, measuredSec }, distanceUnit) {
  const wholeSplitsSec = splitsSec?.[distanceUnit] ?? [];
  if (wholeSplitsSec.length === 0) return null;

  const splitKm = convertToKm(1, distanceUnit);
  const splits = wholeSplitsSec.map((splitSec, index) => ({
    label: String(index + 1),
    pace: splitSec / splitKm,
  }));
  const referencePace = sumBy(splits, ({ pace }) => pace) / splits.length;

  const lastShare = convertFromKm(measuredKm, distanceUnit) - splits.length;
  const lastSec = measuredSec - sumBy(wholeSplitsSec, (splitSec) => splitSec);
  if (lastShare >= MIN_LAST_SPLIT_SHARE && lastSec > 0) {
    splits.push({ label: lastShare.toFixed(2), pace: lastSec / (lastShare * splitKm) });
  }
  return {
    title: 'Splits',
    subtitle: `Pace ${UNIT_LABELS[distanceUnit].pace}`,
    rows: splits.map((split) => createPaceRow({ ...split, referencePace, distanceUnit })),
  };
}

/** Returns `{ title, message }` if GPS missed enough of a run that its distance needs a check, or else null. */
export function describeUntrackedTime({ recording, untrackedSec }, distanceUnit) {
  if (!recording || untrackedSec < MIN_REPORTED_UNTRACKED_SEC) return null;
  const { measuredKm, measuredSec } = recording;
  const estimatedKm = (measuredKm * measuredSec) / (measuredSec - untrackedSec);
  return {
    title: `GPS missed ${formatDuration(untrackedSec)} of this run`,
    message: `At the same pace, that makes about ${formatDistance(estimatedKm, distanceUnit)} in all. Check the distance.`,
  };
}

/**
 * Returns the time among `runLogs` that `effort` beats, or null. A longer run has no time for that
 * distance unless it was recorded, but a faster average shows that `effort` is no record.
 */
function findBeatenSec({ distance, durationSec }, runLogs) {
  const { distanceKm } = BEST_EFFORT_DISTANCES[distance];
  const isFaster = (runLog) =>
    runLog.distanceKm >= distanceKm && calculateRunPace(runLog) * distanceKm <= durationSec;
  if (runLogs.some(isFaster)) return null;

  const efforts = runLogs.flatMap(listBestEfforts).filter((effort) => effort.distance === distance);
  const bestSec = findMinBy(efforts, (effort) => effort.durationSec)?.durationSec;
  return durationSec < bestSec ? bestSec : null;
}

function describeImprovement({ distance, durationSec }, { period, beatenSec }) {
  const gainSec = beatenSec - durationSec;
  const gain = gainSec < SEC_PER_MIN ? formatCount(gainSec, 'second') : formatDuration(gainSec);
  const { label } = BEST_EFFORT_DISTANCES[distance];
  return {
    title: `Fastest ${label.charAt(0).toLowerCase()}${label.slice(1)} ${period}`,
    subtitle: `${formatDuration(durationSec)}, ${gain} better`,
  };
}

/** Returns `{ title, subtitle }` for each best effort of `runLog` that beats `earlierLogs`, or those of its year. */
export function listRunRecords(runLog, earlierLogs) {
  const year = runLog.date.slice(0, 4);
  const yearLogs = earlierLogs.filter(({ date }) => date.startsWith(year));

  return listBestEfforts(runLog).flatMap((effort) => {
    const record = [
      { period: 'yet', beatenSec: findBeatenSec(effort, earlierLogs) },
      { period: 'this year', beatenSec: findBeatenSec(effort, yearLogs) },
    ].find(({ beatenSec }) => beatenSec !== null);
    return record ? describeImprovement(effort, record) : [];
  });
}

/** Returns `{ value, label }` for each best effort of `runLog`. */
export function listBestEffortStats(runLog) {
  return listBestEfforts(runLog).map(({ distance, durationSec }) => ({
    value: formatDuration(durationSec),
    label: BEST_EFFORT_DISTANCES[distance].label,
  }));
}
