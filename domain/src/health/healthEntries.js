import { findMaxBy, sortBy } from '../collections/collections.js';
import { formatRelativeDay } from '../dates/dateFormats.js';
import { addDays } from '../dates/dates.js';
import { createCountStat } from '../numbers/numberText.js';
import { getActivityTitle, summarizeActivity } from '../sessions/activities.js';
import { getSessionTitle, summarizeRunLog } from '../sessions/sessionText.js';
import { formatWeight } from '../units/units.js';
import { findFollowedLog } from './healthLinks.js';

// After this, the athlete can no longer tell how hard a run felt.
const MAX_UNRATED_DAY_COUNT = 2;
const LISTED_DAY_COUNT = 14;

/** Returns the link of `runLog` while it follows its source record, and its match can be changed. */
export function findRunLink(records, runLog) {
  return Object.values(records.healthLink).find(
    (link) => link.logId === runLog.id && findFollowedLog(records, link),
  );
}

// The start time stays the same when another match changes the log's id.
export function getEffortNoticeId({ startedAt }) {
  return `health-effort:${Date.parse(startedAt)}`;
}

/** Returns the latest recent run that arrived without an effort, unless its card was dismissed. */
export function findUnratedRun(records, today) {
  const firstDate = addDays(today, -MAX_UNRATED_DAY_COUNT);
  const unratedRuns = Object.values(records.runLog)
    .filter(({ source, effort, date }) => source === 'health' && !effort && date >= firstDate)
    .filter((runLog) => !records.notice[getEffortNoticeId(runLog)]);
  return findMaxBy(unratedRuns, ({ startedAt }) => Date.parse(startedAt));
}

/** Formats as "Today · 7.1 km · 38:30 · 156 bpm". */
export function describeRunLog(runLog, { today, units }) {
  const summary = `${formatRelativeDay(runLog.date, today)} · ${summarizeRunLog(runLog, units)}`;
  const heartRateBpm = runLog.recording?.averageHeartRateBpm;
  return heartRateBpm ? `${summary} · ${heartRateBpm}\u00a0bpm` : summary;
}

/** Returns two weeks of the run logs, activity logs and weigh-ins from the source, latest first. */
export function listHealthLogs(records, today) {
  const firstDate = addDays(today, 1 - LISTED_DAY_COUNT);
  const logs = [...Object.values(records.runLog), ...Object.values(records.activityLog)];
  const weighIns = Object.values(records.healthLink)
    .filter(({ kind }) => kind === 'weight')
    .flatMap(({ logId }) => records.weighIn[logId] ?? []);
  const healthLogs = [...logs.filter(({ source }) => source === 'health'), ...weighIns];
  return sortBy(
    healthLogs.filter(({ date }) => date >= firstDate),
    ({ date, startedAt = '' }) => `${date} ${startedAt}`,
  ).reverse();
}

/** Returns `{ value, label }` for each type among the `logs` of `listHealthLogs`. */
export function listHealthStats(logs) {
  const countLogs = (field) => logs.filter((log) => field in log).length;
  return [
    createCountStat(countLogs('distanceKm'), 'run'),
    createCountStat(countLogs('durationMin'), 'workout'),
    createCountStat(countLogs('weightKg'), 'weigh-in'),
  ];
}

/** Returns the record `type`, `title` and `summary` of one of `listHealthLogs`. */
export function describeHealthLog(log, units) {
  if ('weightKg' in log) {
    const summary = formatWeight(log.weightKg, units.weightUnit);
    return { type: 'weighIn', title: 'Weigh-in', summary };
  }
  if ('distanceKm' in log)
    return { type: 'runLog', title: getSessionTitle(log), summary: summarizeRunLog(log, units) };
  return { type: 'activityLog', title: getActivityTitle(log), summary: summarizeActivity(log) };
}
