import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart, listWeekDates } from '../dates/dates.js';
import { areTargetsEqual, createTargetsRecord } from '../nutrition/targets.js';
import { LATEST_ID, createKey, createUpsert, mergeChanges } from '../records/records.js';

// The draft week, and after an early check-in the one that follows it.
const LATER_WEEK_OFFSETS = [1, 2];

export const LATEST_WEIGH_IN_KEY = createKey('weighIn', LATEST_ID);

export function createWeighInUpsert(date, weightKg) {
  return createUpsert('weighIn', { id: date, date, weightKg });
}

/** Returns the weight with the latest date after `weighInChanges`, or undefined if there is none. */
export function findCurrentWeightKg(records, weighInChanges) {
  const weighIns = Object.values(mergeChanges(records, weighInChanges).weighIn);
  return sortBy(weighIns, ({ date }) => date).at(-1)?.weightKg;
}

function listLaterMondays(date) {
  return LATER_WEEK_OFFSETS.map((offset) => addDays(getWeekStart(date), offset * DAYS_PER_WEEK));
}

function listWeekDatesUntil(date) {
  return listWeekDates(date).filter((weekDate) => weekDate <= date);
}

/** Returns the keys that `listTargetsChanges` may write. */
export function listTargetsKeys(date) {
  return [date, ...listLaterMondays(date)].map((id) => createKey('targets', id));
}

/** Returns the further keys that `listTargetsChanges` reads. */
export function listTrainingKeys(date) {
  return listWeekDatesUntil(date).map((id) => createKey('targets', id));
}

// The server gives each planned week a targets record of its own, with the week's training.
function findWeekTraining(records, date) {
  const id = listWeekDatesUntil(date).findLast((weekDate) => records.targets[weekDate]);
  return id ? records.targets[id].training : null;
}

/** Applies a change of profile to the targets of `date`, and to those of the later planned weeks. */
export function listTargetsChanges(records, { previousProfile, profile, date }) {
  const laterDates = listLaterMondays(date).filter((monday) => records.targets[monday]);
  return [date, ...laterDates].flatMap((effectiveDate) => {
    const training = findWeekTraining(records, effectiveDate);
    const targets = createTargetsRecord(profile, effectiveDate, training);
    const isUnchanged =
      previousProfile &&
      areTargetsEqual(targets, createTargetsRecord(previousProfile, effectiveDate, training));
    return isUnchanged ? [] : [createUpsert('targets', targets)];
  });
}
