import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { findTargets } from '../nutrition/targets.js';
import { isWeekEditable, listWeeks } from '../planning/weekLifecycle.js';
import { createUpsert } from '../records/records.js';

function haveSettingsChanged(before, after) {
  return (
    Math.sign(before.goalChange) !== Math.sign(after.goalChange) ||
    before.activityFactor !== after.activityFactor
  );
}

/** Compares two derivations. Returns null for a weigh-in, which the athlete saw take effect. */
function findReason(before, after, week) {
  if (!before || !after) return null;
  if (haveSettingsChanged(before, after)) return 'profile';
  if ((before.limit === 'race') !== (after.limit === 'race')) return week.phase ?? 'raceOver';
  if (after.measured && after.measured.date !== before.measured?.date) return 'measured';
  return before.trainingKcal === after.trainingKcal ? null : 'training';
}

// Targets that a check-in offered take effect on its date, which can be before or after Monday.
function listKcalAdjustments(records, week) {
  const checkIn = records.checkIn[addDays(week.startDate, -DAYS_PER_WEEK)];
  const [firstDate, lastDate] = [week.startDate, checkIn?.date ?? week.startDate].sort();
  const before = findTargets(records, addDays(firstDate, -1));
  const after = findTargets(records, lastDate);
  const isCustomToggled = (before.source === 'custom') !== (after.source === 'custom');
  const reason = isCustomToggled
    ? 'profile'
    : findReason(before.derivation, after.derivation, week);
  if (reason === null || before.kcal === after.kcal) return [];
  return [{ kind: 'kcal', reason, before: before.kcal, after: after.kcal }];
}

/** Returns the upserts that give each open week the 'kcal' adjustment of its stored targets. */
export function listKcalAdjustmentChanges(records) {
  return listWeeks(records)
    .filter((week) => isWeekEditable(week) && week.index > 1)
    .map((week) => {
      const adjustments = [
        ...week.adjustments.filter(({ kind }) => kind !== 'kcal'),
        ...listKcalAdjustments(records, week),
      ];
      return createUpsert('week', { ...week, adjustments });
    });
}
