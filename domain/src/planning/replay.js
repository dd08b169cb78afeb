import { createUpsert, mergeChanges } from '../records/records.js';
import { createRunZonesRecord } from '../running/zones.js';
import { isRace } from '../sessions/sessionTypes.js';
import { isSessionStarted } from '../sessions/sessions.js';
import { updatePlanInputs } from './planInputs.js';
import { findLatestZones, readPlanInputs, readWeekPlan, saveWeekPlan } from './planRecords.js';
import { openWeek, planWeek } from './planWeek.js';
import { reconcilePlan } from './reconciliation.js';
import { isWeekEditable, listMissingWeeks, listWeeks } from './weekLifecycle.js';

/** Three past weeks, the current one and its draft. */
export const REPLAYED_WEEK_COUNT = 5;

// A week that is over keeps the inputs that it had, and a race that was run stays in its week.
function getWeekInputs(records, week, currentInputs) {
  if (!isWeekEditable(week)) return week.planInputs;
  const hasRaced = readWeekPlan(records, week.id).sessions.some(
    (session) => isRace(session) && isSessionStarted(session),
  );
  const { raceGoal } = hasRaced ? week.planInputs : currentInputs;
  return updatePlanInputs(week.planInputs, { ...currentInputs, raceGoal });
}

function listZonesChanges(records, today) {
  const { thresholdPaceSecPerKm } = listWeeks(records).find(isWeekEditable).trainingState;
  const latestZones = findLatestZones(records, today);
  if (latestZones.thresholdPaceSecPerKm === thresholdPaceSecPerKm) return [];
  const effectiveDate = latestZones.effectiveDate > today ? latestZones.effectiveDate : today;
  return [
    createUpsert(
      'runZones',
      createRunZonesRecord({ thresholdPaceSecPerKm, source: 'checkin', effectiveDate }),
    ),
  ];
}

/**
 * Advances the TrainingState again through the latest weeks, from the stored state of the first,
 * and plans the active week and the draft. The sessions of `rescheduledWeekId` are placed anew.
 */
export function replayPlan(storedRecords, { today, rescheduledWeekId }) {
  let records = reconcilePlan(storedRecords, today);
  const currentInputs = readPlanInputs(records, today);
  const latestWeeks = listWeeks(records)
    .filter((week) => week.trainingState)
    .slice(-REPLAYED_WEEK_COUNT);
  let previous = {};

  for (const storedWeek of [...latestWeeks, ...listMissingWeeks(latestWeeks.at(-1), today)]) {
    const planInputs = getWeekInputs(records, storedWeek, currentInputs);
    const { week, progression } = openWeek(records, {
      storedWeek,
      previousWeek: previous.openedWeek,
      planInputs,
    });
    const shouldReschedule = previous.isRescheduled || week.id === rescheduledWeekId;
    const plan = isWeekEditable(week)
      ? planWeek(records, {
          week,
          storedWeek,
          previousWeek: previous.week,
          progression,
          today,
          shouldReschedule,
        })
      : {
          ...readWeekPlan(records, week.id),
          week: { ...storedWeek, trainingState: week.trainingState, template: week.template },
        };

    records = saveWeekPlan(records, plan);
    previous = { ...plan, openedWeek: week };
  }
  return mergeChanges(records, listZonesChanges(records, today));
}
