import isDeepEqual from 'fast-deep-equal';
import { getFocusKind } from '../sessions/sessionTypes.js';
import { countPrescribedSets, sumPrescribedKm } from '../sessions/sessions.js';

// Rounding to whole sets and round distances moves a week's total by up to this much.
const MAX_ROUNDING = { liftVolume: 1.05, runVolume: 0.021 };

const MEASURES = {
  liftVolume: {
    measureVolume: countPrescribedSets,
    factorName: 'setCountFactor',
    kindName: 'lift',
  },
  runVolume: { measureVolume: sumPrescribedKm, factorName: 'runDistanceFactor', kindName: 'run' },
};

/** Returns the reason of the reduction that acts on `factorName` in `week`, or undefined. */
export function findReductionReason(week, factorName) {
  return week.reductions.find((reduction) => reduction[factorName] < 1)?.reason;
}

function findTemporaryReason({ week }, kind) {
  if (week.override?.isIll) return 'illNow';
  if (kind === 'runVolume' && week.trainingState.isRunningPaused) return 'paused';
  return (
    findReductionReason(week, MEASURES[kind].factorName) ?? (week.override ? 'override' : undefined)
  );
}

function isPartlyPlaced({ week }) {
  return week.layout.some(
    ({ focus, minutes, placement }) =>
      placement === null ||
      (placement && (placement.focus !== focus || placement.minutes !== minutes)),
  );
}

function hasVolumeEdits({ sessions }, kind) {
  const changesVolume = ({ edits, exerciseSlots }) =>
    edits.adjustment ||
    edits.slotIds ||
    edits.removedSlotIds.length > 0 ||
    edits.slots.some((edit) => edit.sets) ||
    exerciseSlots.some(({ origin }) => origin === 'added');
  return sessions.filter((session) => session.kind === MEASURES[kind].kindName).some(changesVolume);
}

/**
 * Returns why `plan` differs from `previousPlan` where its check-in does not explain it. `isRise`
 * says that it has more of `kind`, which its own reduction cannot explain.
 */
export function findChangeCause({ previousPlan, plan }, { kind, limit, isRise }) {
  const { week } = plan;
  const { week: previousWeek } = previousPlan;
  const [previousState, state] = [previousWeek.trainingState, week.trainingState];

  const temporaryReason = findTemporaryReason(plan, kind);
  if (temporaryReason && (!isRise || temporaryReason === 'override')) return temporaryReason;
  if (temporaryReason === 'recovery' || temporaryReason === 'restart') return 'gradualReturn';
  if (week.firstDate !== week.startDate) return 'partWeek';
  if (kind === 'runVolume' && state.painCut && !isRise) return 'pain';
  if (previousWeek.firstDate !== previousWeek.startDate) return 'fullWeek';
  if (findTemporaryReason(previousPlan, kind) || previousWeek.wasIll) return 'backToUsual';
  if (!isDeepEqual(previousWeek.planInputs, week.planInputs)) return 'profile';
  if (hasVolumeEdits(plan, kind)) return 'edits';
  if (hasVolumeEdits(previousPlan, kind)) return 'backToUsual';
  if (isPartlyPlaced(plan)) return 'placement';
  if (limit) return limit;
  if (isPartlyPlaced(previousPlan) || (kind === 'runVolume' && previousState.painCut))
    return 'backToUsual';
  if (kind === 'liftVolume' && state.painAreas.length !== previousState.painAreas.length)
    return 'painSwaps';
  return kind === 'liftVolume' && state.blockIndex !== previousState.blockIndex
    ? 'newBlock'
    : 'actual';
}

export function hasTemplateSession({ template }, kind) {
  return template.some(({ focus }) => getFocusKind(focus) === kind);
}

/**
 * Lists the real change in the sets or distance of `kind`. Where the earned change is not what the
 * sessions show, the real change comes first with its own cause, and the earned one has no figures.
 */
export function listVolumeChanges(kind, { previousPlan, plan, progression }) {
  const { measureVolume, kindName } = MEASURES[kind];
  // Routines at their full sets progress by load alone.
  const { limit, ...earned } =
    progression[kindName].limit === 'routine' ? { change: 0 } : progression[kindName];
  const [before, after] = [previousPlan, plan].map(({ sessions }) => measureVolume(sessions));
  const hasEarnedChange = earned.change !== 0 && hasTemplateSession(previousPlan.week, kindName);
  const earnedChanges = hasEarnedChange ? [{ kind, ...earned }] : [];

  const tolerance = MAX_ROUNDING[kind] * (kind === 'runVolume' ? before : 1);
  const isAsEarned =
    Math.abs(after - before * (1 + earned.change)) <= tolerance &&
    (after - before) * earned.change >= 0;
  const isUnchanged = Math.abs(after - before) < 0.005;
  if (isUnchanged && (earned.change === 0 || after === 0)) return earnedChanges;
  if (earned.change !== 0 && isAsEarned && !limit) return [{ kind, ...earned, before, after }];

  const reason =
    (isUnchanged && limit) ||
    findChangeCause({ previousPlan, plan }, { kind, limit, isRise: after > before });
  const realChange = {
    kind,
    reason,
    ...(reason === 'pain' && { area: earned.area }),
    before,
    after,
  };
  return [realChange, ...earnedChanges];
}
