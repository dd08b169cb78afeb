import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { readDayTargetInputs, resolveDayTargets } from '../nutrition/dayTargets.js';
import { areTargetsEqual, createTargetsRecord, findTargets } from '../nutrition/targets.js';
import { listWeeks } from '../planning/weekLifecycle.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { createDeletion, createUpsert, mergeChanges } from '../records/records.js';
import { listKcalAdjustmentChanges } from './kcalAdjustments.js';
import { estimateBaselineLoad, measureWeekLoad, snapLoad } from './weekTraining.js';

// The baseline follows the answers during week 1, so that a mistyped one can be corrected.
function getBaselineLoad(records, week) {
  const storedTargets = sortBy(Object.values(records.targets), ({ id }) => id);
  const storedBaseline = storedTargets.findLast(({ training }) => training)?.training.baseline;
  if (storedBaseline && week.index > 1) return storedBaseline;
  return estimateBaselineLoad(records.profile[PROFILE_ID], week.startDate);
}

/** Returns a Map from the id of each of `weeks` (oldest first) to the `training` of its targets. */
function mapWeekTraining(records, weeks) {
  const trainingByWeekId = new Map();
  if (weeks.length === 0) return trainingByWeekId;

  const trainingInputs = readDayTargetInputs(records);
  const baseline = getBaselineLoad(records, weeks[0]);
  const findLoadBefore = (date) => findTargets(records, addDays(date, -1))?.training?.load;
  let previousLoad = findLoadBefore(weeks[0].startDate);
  for (const week of weeks) {
    const storedLoad = findLoadBefore(addDays(week.startDate, DAYS_PER_WEEK));
    const weekLoad = measureWeekLoad(trainingInputs, { week, baseline });
    // A check-in marks missed sessions as skipped, which must not lower a day that is already eaten.
    const load =
      week.state === 'closed' && storedLoad
        ? storedLoad
        : snapLoad(weekLoad, [baseline, previousLoad, storedLoad]);
    trainingByWeekId.set(week.id, { load, baseline });
    previousLoad = load;
  }
  return trainingByWeekId;
}

// Each planned week gets a record of its own, where an operation finds the week's training by key.
function needsRecord(targets, effectiveTargets) {
  if (!effectiveTargets || !areTargetsEqual(targets, effectiveTargets)) return true;
  return targets.training !== null && effectiveTargets.id < getWeekStart(targets.id);
}

function updateTargetsRecords(storedRecords, today) {
  const weekStart = getWeekStart(today);
  const weeks = listWeeks(storedRecords).filter(({ startDate }) => startDate >= weekStart);
  const trainingByWeekId = mapWeekTraining(storedRecords, weeks);
  const laterWeekIds = weeks.map(({ id }) => id).filter((id) => id > today);
  const laterTargetsIds = Object.keys(storedRecords.targets).filter((id) => id > today);

  let records = mergeChanges(
    storedRecords,
    laterTargetsIds.map((id) => createDeletion('targets', id)),
  );
  for (const date of new Set([today, addDays(weekStart, DAYS_PER_WEEK), ...laterWeekIds])) {
    const training = trainingByWeekId.get(getWeekStart(date));
    const targets = createTargetsRecord(records.profile[PROFILE_ID], date, training);
    if (needsRecord(targets, findTargets(records, date)))
      records = mergeChanges(records, [createUpsert('targets', targets)]);
  }
  return records;
}

// Sessions can move after today has ended, so today's shift is stored for the days that follow.
function listCarbShiftChanges(records, today) {
  const targets = findTargets(records, today);
  if (targets.training === null) return [];
  const { carbShiftG } = resolveDayTargets({ ...readDayTargetInputs(records), date: today, today });
  const carbShiftsByDate = { ...targets.carbShiftsByDate, [today]: carbShiftG };
  return [createUpsert('targets', { ...targets, carbShiftsByDate })];
}

/**
 * Returns the planner's `storedRecords` with targets from `today` on that agree with the profile and
 * the planned weeks, and with the 'kcal' adjustment of each week whose targets changed.
 */
export function refreshTargets(storedRecords, today) {
  const records = updateTargetsRecords(storedRecords, today);
  return mergeChanges(records, [
    ...listCarbShiftChanges(records, today),
    ...listKcalAdjustmentChanges(records),
  ]);
}
