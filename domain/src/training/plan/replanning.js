import { boolean } from 'yup';
import { getWeekStart } from '../../dates/dates.js';
import { profileSchema } from '../../profile/profileSchema.js';
import { getRacePhase, omitPastRace } from '../../running/racePhases.js';
import { calculateRampLimitKm } from '../../running/rampLimit.js';
import { calculateStartingRunKm } from '../../running/runVolume.js';
import { createObjectSchema, dateSchema } from '../../validation/fieldSchemas.js';
import { scaleLoad } from '../lifting/liftProgression.js';
import { MIN_VOLUME_FACTOR } from '../volumeLimits.js';
import { createWeekTemplate } from '../scheduling/weekTemplate.js';
import { listReplanChanges, listValueChange } from './adjustments.js';
import { clearEarnedVolumes, restoreEarnedVolume } from './earnedVolume.js';
import { startRunning } from './firstWeek.js';
import { SCHEDULE_FIELDS, hasRunningHistoryChanged, haveInputsChanged } from './planInputs.js';
import { limitRunVolumeFactor, progressLiftVolume } from './volumeProgression.js';
import { summarizePrescription } from './weekPrescription.js';

const RESTART_VOLUME_FRACTION = 0.8;
const RESTART_LOAD_FRACTION = 0.9;

/** A null `override` returns the week to normal. */
export const weekOverrideRequestSchema = createObjectSchema({
  weekId: dateSchema,
  override: profileSchema
    .pick(['availableDays', 'minutesPerDay', 'minutesByDay', 'equipment'])
    .partial()
    .shape({ isIll: boolean() })
    .nullable(),
});

function recordChanges(week, changedWeek, reason) {
  const changes = listReplanChanges(
    summarizePrescription(week),
    summarizePrescription(changedWeek),
    reason,
  );
  return { ...changedWeek, adjustments: [...week.adjustments, ...changes] };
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
  return recordChanges(week, { ...changedWeek, ...factors }, getReplanReason(week, planInputs));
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
  return recordChanges(
    explainedWeek,
    { ...changedWeek, runVolumeFactor: limitRunVolumeFactor(changedWeek) },
    'profile',
  );
}

/** Replaces the week's own days, minutes, equipment or illness. */
export function applyOverride(week, override) {
  const usualWeek = {
    ...week,
    override: null,
    adjustments: week.adjustments.filter(({ reason }) => reason !== 'override'),
  };
  return override ? recordChanges(usualWeek, { ...usualWeek, override }, 'override') : usualWeek;
}

export function applyLighterRestart(week) {
  const lowerFactor = (factor) =>
    Math.max(factor * RESTART_VOLUME_FRACTION, Math.min(factor, MIN_VOLUME_FACTOR));
  const slotProgress = summarizePrescription(week).slots.map(({ exerciseId, reps, loadKg }) => [
    exerciseId,
    { reps, loadKg, isOutgrown: false },
  ]);
  const progressEntries = [...slotProgress, ...Object.entries(week.exerciseProgress)];

  const lighterWeek = {
    ...clearEarnedVolumes(week),
    canRestartLighter: false,
    liftVolumeFactor: lowerFactor(week.liftVolumeFactor),
    runVolumeFactor: lowerFactor(week.runVolumeFactor),
    intensityFactor: week.intensityFactor * RESTART_LOAD_FRACTION,
    exerciseProgress: Object.fromEntries(
      progressEntries.map(([exerciseId, progress]) => [
        exerciseId,
        scaleLoad(progress, RESTART_LOAD_FRACTION),
      ]),
    ),
  };
  return recordChanges(week, lighterWeek, 'restart');
}
