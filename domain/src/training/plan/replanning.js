import { getWeekStart } from '../../dates/dates.js';
import { getRacePhase, omitPastRace } from '../../running/racePhases.js';
import { calculateRampLimitKm } from '../../running/rampLimit.js';
import { calculateStartingRunKm } from '../../running/runVolume.js';
import { createWeekTemplate } from '../scheduling/weekTemplate.js';
import { appendAdjustment, listReplanChanges, listValueChange } from './adjustments.js';
import { clearEarnedVolumes, restoreEarnedVolume } from './earnedVolume.js';
import { startRunning } from './firstWeek.js';
import { SCHEDULE_FIELDS, hasRunningHistoryChanged, haveInputsChanged } from './planInputs.js';
import { limitRunVolumeFactor, progressLiftVolume } from './volumeProgression.js';
import { summarizePrescription } from './weekPrescription.js';

/** Returns `changedWeek` with its differences from `week` listed under `reason`. */
export function addReplanAdjustments(week, changedWeek, reason) {
  const changes = listReplanChanges(
    summarizePrescription(week),
    summarizePrescription(changedWeek),
    reason,
  );
  return { ...changedWeek, adjustments: changes.reduce(appendAdjustment, week.adjustments) };
}

// A finished race keeps its rest days and its recovery week, also once the goal is replaced.
function keepFinishedRace(week, planInputs, sessions) {
  if (week.phase !== 'race' && week.phase !== 'recovery') return planInputs;
  const { raceGoal } = week.planInputs;
  const isFinished = sessions.some(
    ({ focus, state, weekId }) =>
      focus === 'race' && state === 'done' && weekId === getWeekStart(raceGoal.date),
  );
  const isNextRaceThisWeek =
    week.phase === 'recovery' && getRacePhase(planInputs.raceGoal, week.startDate) === 'race';
  return isFinished && !isNextRaceThisWeek ? { ...planInputs, raceGoal } : planInputs;
}

function getReplanReason(week, planInputs) {
  const previousInputs = omitPastRace(week.planInputs, week.startDate);
  return haveInputsChanged(previousInputs, planInputs) ? 'profile' : 'raceOver';
}

/** Returns `week` planned from `planInputs`, or the same object if they change nothing. */
export function adoptPlanInputs(week, { planInputs: profileInputs, sessions, today }) {
  const planInputs = keepFinishedRace(week, omitPastRace(profileInputs, week.startDate), sessions);
  if (!haveInputsChanged(week.planInputs, planInputs)) return week;

  let changedWeek = {
    ...week,
    planInputs,
    phase: getRacePhase(planInputs.raceGoal, week.startDate),
  };
  if (planInputs.runLevel !== week.planInputs.runLevel) {
    const rampLimitKm = calculateRampLimitKm(changedWeek, { date: today, sessions });
    changedWeek = { ...changedWeek, rampLimitKm };
  }
  if (haveInputsChanged(week.planInputs, planInputs, SCHEDULE_FIELDS)) {
    changedWeek = { ...changedWeek, template: createWeekTemplate(planInputs, week.template) };
    changedWeek = { ...changedWeek, startingRunKm: calculateStartingRunKm(changedWeek) };
  }
  changedWeek = restoreEarnedVolume(changedWeek, { week, today });
  if (hasRunningHistoryChanged(week.planInputs, planInputs)) {
    changedWeek = startRunning(clearEarnedVolumes(changedWeek), { intakeDate: today, sessions });
  }
  const factors = {
    liftVolumeFactor: progressLiftVolume(changedWeek, 0).factor,
    runVolumeFactor: limitRunVolumeFactor(changedWeek),
  };
  return addReplanAdjustments(
    week,
    { ...changedWeek, ...factors },
    getReplanReason(week, planInputs),
  );
}

/** Returns `week` at the paces that the athlete set, or the same object if they are its own. */
export function adoptThresholdPace(week, thresholdPaceSecPerKm) {
  if (thresholdPaceSecPerKm === week.thresholdPaceSecPerKm) return week;
  const paceChanges = listValueChange({
    kind: 'pace',
    reason: 'profile',
    before: week.thresholdPaceSecPerKm,
    after: thresholdPaceSecPerKm,
  });
  const explainedWeek = { ...week, adjustments: [...week.adjustments, ...paceChanges] };
  const changedWeek = { ...week, thresholdPaceSecPerKm };
  return addReplanAdjustments(
    explainedWeek,
    { ...changedWeek, runVolumeFactor: limitRunVolumeFactor(changedWeek) },
    'profile',
  );
}
