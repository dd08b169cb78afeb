import { findTrainableRegions } from '../lifting/exerciseSelection.js';
import { isLift, isTrainingRun } from '../sessions/sessionTypes.js';
import { countPrescribedSets, sumPrescribedKm } from '../sessions/sessions.js';
import { getAerobicNouns } from './aerobicText.js';
import { listExerciseChanges } from './exerciseChanges.js';
import { getExerciseLimits } from './pain.js';
import { haveInputsChanged } from './planInputs.js';
import { hasTemplateSession, listVolumeChanges } from './volumeChanges.js';
import { calculateWeekRunKm, getAerobicType } from './weekContexts.js';

// A plan is `{ week, sessions }`. An adjustment is `{ kind, reason }` with, by kind:
//   liftVolume, runVolume    before, after (sets or km), or the earned `change`, or all three
//   walkVolume               like runVolume, in a plan of walks
//   loads, reps              exercises: [{ exerciseId, before, after }]; `change` if earned
//   heldLoads, newExercises  exerciseIds
//   swap                     before, after (exercise ids; `after` is null for one left out)
//   pace, kcal               before, after (s/km or kcal); `refreshTargets` adds the kcal one
//   runLength                before, after (the longest run without a break, in seconds)
//   phase                    after
//   hold                     `discipline` if only 'lift', 'run' or 'walk' holds
//   note                     topic
// The reason 'pain' also has an `area`.

const MIN_UNEXPLAINED_RUN_FRACTION = 0.9;

function listValueChange({ before, after, ...fields }) {
  return before === after ? [] : [{ ...fields, before, after }];
}

function listHolds({ previousPlan, plan, progression }) {
  const isHeld = ({ change, reason }) =>
    change === 0 &&
    reason !== 'paused' &&
    (reason !== 'noCheckIn' || previousPlan.week.state === 'closed');
  const kinds = ['lift', 'run'].filter((kind) => hasTemplateSession(previousPlan.week, kind));
  const heldKinds = kinds.filter((kind) => isHeld(progression[kind]));
  const reasons = new Set(heldKinds.map((kind) => progression[kind].reason));
  if (heldKinds.length === kinds.length && reasons.size === 1)
    return [{ kind: 'hold', reason: [...reasons][0] }];
  return heldKinds.map((kind) => ({
    kind: 'hold',
    reason: progression[kind].reason,
    discipline: kind === 'run' ? getAerobicNouns(plan.week).session : kind,
  }));
}

function findLongestRunSec({ sessions }) {
  const steps = sessions.filter(isTrainingRun).flatMap(({ runTarget }) => runTarget.steps);
  return Math.max(
    0,
    ...steps.filter(({ kind, zone }) => kind === 'run' && zone).map((step) => step.durationSec),
  );
}

function listRunningChanges({ previousPlan, plan }) {
  const [previousWeek, week] = [previousPlan.week, plan.week];
  const [previousState, state] = [previousWeek.trainingState, week.trainingState];
  const [before, after] = [previousPlan, plan].map(findLongestRunSec);
  const hasLongerRun =
    state.runWalkStage !== previousState.runWalkStage && before > 0 && after > before;
  const hasNewZones = haveInputsChanged(previousWeek.planInputs, week.planInputs, ['statedZones']);
  return [
    ...(hasLongerRun ? [{ kind: 'runLength', reason: 'manageable', before, after }] : []),
    ...listValueChange({
      kind: 'pace',
      reason: hasNewZones ? 'profile' : 'loggedRuns',
      before: previousState.thresholdPaceSecPerKm,
      after: state.thresholdPaceSecPerKm,
    }),
    ...(week.phase && week.phase !== previousWeek.phase
      ? [{ kind: 'phase', reason: week.phase, after: week.phase }]
      : []),
  ];
}

/** Explains what injuries and pain have left out. An injury is explained once, and again if it changes. */
function listNotes({ week, sessions }, previousWeek) {
  const { painCut, isRunningPaused } = week.trainingState;
  const hasNewInjuries =
    !previousWeek || haveInputsChanged(previousWeek.planInputs, week.planInputs, ['injuries']);
  const { hasLower, hasUpper } = findTrainableRegions(getExerciseLimits(week.planInputs, week));
  const hasLift = sessions.some(isLift);
  const hasWalk = getAerobicType(week) === 'walk' && sessions.some(isTrainingRun);
  return [
    isRunningPaused &&
      hasTemplateSession(week, 'run') && { kind: 'note', reason: 'paused', topic: 'pause' },
    painCut && hasLift && { kind: 'note', reason: 'pain', area: painCut.area, topic: 'painLifts' },
    hasNewInjuries &&
      hasLift &&
      !(hasLower && hasUpper) && { kind: 'note', reason: 'injuries', topic: 'fewExercises' },
    hasNewInjuries && hasWalk && { kind: 'note', reason: 'injuries', topic: 'walking' },
  ].filter(Boolean);
}

function listFirstWeekChanges({ week, sessions }) {
  if (week.override) {
    const reason = week.override.isIll ? 'illNow' : 'override';
    return [
      { kind: 'liftVolume', reason, before: null, after: countPrescribedSets(sessions) },
      { kind: 'runVolume', reason, before: null, after: sumPrescribedKm(sessions) },
    ];
  }
  const [before, after] = [week.planInputs.weeklyRunKm, sumPrescribedKm(sessions)];
  const isUsualWeek =
    week.firstDate === week.startDate &&
    week.reductions.length === 0 &&
    getAerobicType(week) === 'easy';
  return isUsualWeek && calculateWeekRunKm(week) < before * MIN_UNEXPLAINED_RUN_FRACTION
    ? [{ kind: 'runVolume', reason: 'startingFit', before, after }]
    : [];
}

function listAllChanges(context) {
  const { previousPlan, plan } = context;
  if (!previousPlan) return [...listFirstWeekChanges(plan), ...listNotes(plan)];
  return [
    ...listVolumeChanges('liftVolume', context),
    ...listVolumeChanges('runVolume', context),
    ...listHolds(context),
    ...listNotes(plan, previousPlan.week),
    ...listExerciseChanges(context),
    ...listRunningChanges(context),
  ];
}

/** Lists how the sessions of `plan` differ from those of `previousPlan` (if any), each with its reason. */
export function listWeekChanges(context) {
  const { plan, previousPlan = plan } = context;
  const [previousKind, kind] = [previousPlan, plan].map(({ week }) =>
    getAerobicType(week) === 'walk' ? 'walkVolume' : 'runVolume',
  );
  // A distance walked does not compare with a distance run.
  const distanceFields = kind === previousKind ? { kind } : { kind, before: null };
  return listAllChanges(context).map((change) =>
    change.kind === 'runVolume' ? { ...change, ...distanceFields } : change,
  );
}
