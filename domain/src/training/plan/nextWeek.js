import { DAYS_PER_WEEK, addDays } from '../../dates/dates.js';
import { calibrateThresholdPace } from '../../running/paceCalibration.js';
import { getRacePhase } from '../../running/racePhases.js';
import { calculateRampLimitKm } from '../../running/rampLimit.js';
import { RUN_WALK_STAGES } from '../../running/runSteps.js';
import {
  LOAD_INCREASE,
  adoptLoggedProgress,
  progressExercises,
} from '../lifting/liftProgression.js';
import { filterWeekSessions, getFocusKind } from '../sessions.js';
import {
  MIN_SWAP_PAIN,
  applyCompletion,
  countBuildWeeks,
  isLighterWeekDue,
  judgeWeek,
  updatePainAreas,
} from './checkIn.js';
import { clearEarnedVolumes } from './earnedVolume.js';
import { createPlanInputs } from './planInputs.js';
import { adoptPlanInputs } from './replanning.js';
import { progressLiftVolume, progressRunVolume } from './volumeProgression.js';
import { listWeekChanges } from './weekChanges.js';
import { summarizePrescription } from './weekPrescription.js';
import { planWeekSessions } from './weekSessions.js';

/** Returns the state of `week` carried to `startDate`, without what belonged to that week alone. */
function copyWeek(week, startDate) {
  return {
    ...week,
    id: startDate,
    startDate,
    firstDate: startDate,
    index: week.index + 1,
    state: 'draft',
    phase: getRacePhase(week.planInputs.raceGoal, startDate),
    override: null,
    nextSessionIndex: 0,
    hasPainCut: false,
    isLighter: false,
    previousBuildWeekCount: countBuildWeeks(week),
    canRestartLighter: week.override?.isIll === true,
  };
}

// A higher limit moves distance to the long run, so only an earned week raises it.
function updateRampLimitKm(week, { date, sessions, isEarned = false }) {
  const limitKm = calculateRampLimitKm(week, { date, sessions });
  return isEarned ? limitKm : Math.min(limitKm, week.rampLimitKm);
}

function applyVerdict({ week, nextWeek: unlimitedWeek, verdict, ...context }) {
  const liftVolume = progressLiftVolume(unlimitedWeek, verdict.volumeChange);
  const runVolume = progressRunVolume({
    week,
    nextWeek: unlimitedWeek,
    volumeChange: verdict.volumeChange,
  });
  const nextWeek = {
    ...unlimitedWeek,
    liftVolumeFactor: liftVolume.factor,
    runVolumeFactor: runVolume.factor,
  };
  return {
    ...nextWeek,
    adjustments: listWeekChanges({ ...context, week, nextWeek, verdict, liftVolume, runVolume }),
  };
}

/** Returns the week from `startDate` with no progression: a draft, or the week after an absence. */
export function repeatWeek({ profile, week, sessions, setLogs, startDate, today }) {
  const loggedProgress = adoptLoggedProgress({
    week,
    sessions: filterWeekSessions(sessions, week.id),
    setLogs,
  });
  const nextWeek = {
    ...copyWeek(week, startDate),
    exerciseProgress: loggedProgress,
    rampLimitKm: updateRampLimitKm(week, { date: today, sessions }),
  };
  return applyVerdict({
    profile,
    week,
    nextWeek,
    verdict: { volumeChange: 0, reason: null },
    lifting: { loggedProgress },
  });
}

function advanceRunWalkStage({ runWalkStage, template, index }) {
  if (runWalkStage === null) return null;
  // With one run a week, each stage is practised twice.
  const runCount = template.filter(({ focus }) => getFocusKind(focus) === 'run').length;
  if (runCount === 0 || (runCount === 1 && index % 2 === 1)) return runWalkStage;
  return runWalkStage === RUN_WALK_STAGES.length - 1 ? null : runWalkStage + 1;
}

/** Returns the week that `checkIn` earns. `sessions` are the recent ones, with their final states. */
export function progressWeek({ profile, week, sessions, setLogs, checkIn, calculatorDate = null }) {
  const weekSessions = filterWeekSessions(sessions, week.id);
  const verdict = judgeWeek({ week, sessions: weekSessions, checkIn });
  const isEarned = verdict.volumeChange > 0;
  const hasPainCut = checkIn.jointPain >= MIN_SWAP_PAIN;
  const isCut = hasPainCut || verdict.volumeChange < 0;
  const copiedWeek = copyWeek(week, addDays(week.startDate, DAYS_PER_WEEK));

  const slots = [
    ...weekSessions.flatMap((session) => session.exerciseSlots),
    ...summarizePrescription(week).slots,
  ];
  const lifting = progressExercises({
    week,
    slots,
    sessions: weekSessions,
    setLogs,
    isEarned,
    nextPhase: copiedWeek.phase,
    painArea: hasPainCut ? checkIn.painArea : null,
  });

  // A result entered in the calculator already reflects the runs before it.
  const calibrationSessions = weekSessions.filter(
    ({ date }) => calculatorDate === null || date >= calculatorDate,
  );

  const nextWeek = {
    ...(isCut ? clearEarnedVolumes(copiedWeek) : copiedWeek),
    intensityFactor: week.intensityFactor * (isEarned ? 1 + LOAD_INCREASE : 1),
    exerciseProgress: lifting.nextProgress,
    thresholdPaceSecPerKm: calibrateThresholdPace(week.thresholdPaceSecPerKm, calibrationSessions),
    rampLimitKm: updateRampLimitKm(week, { date: copiedWeek.startDate, sessions, isEarned }),
    runWalkStage: isEarned && !hasPainCut ? advanceRunWalkStage(week) : week.runWalkStage,
    painAreas: updatePainAreas(week.painAreas, checkIn),
    hasPainCut,
    isLighter: isLighterWeekDue(week) && checkIn.takesLighterWeek !== false,
    previousBuildWeekCount:
      verdict.reason === 'lowCompletion' ? 0 : copiedWeek.previousBuildWeekCount,
  };
  return applyVerdict({ profile, week, nextWeek, verdict, painArea: checkIn.painArea, lifting });
}

/** Returns the `{ week, sessions }` that follow `week` and its `sessions` after `checkIn`. */
export function generateNextWeek({
  profile,
  week,
  sessions,
  checkIn,
  setLogs = [],
  earlierSessions = [],
  exercisePreferences,
}) {
  const recentSessions = [...earlierSessions, ...applyCompletion(sessions, checkIn)];
  const progressedWeek = progressWeek({
    profile,
    week,
    sessions: recentSessions,
    setLogs,
    checkIn,
  });
  const planInputs = createPlanInputs(profile, exercisePreferences);
  const nextWeek = adoptPlanInputs(progressedWeek, {
    planInputs,
    sessions: recentSessions,
    today: progressedWeek.startDate,
  });
  return planWeekSessions(nextWeek, { sessions: recentSessions });
}
