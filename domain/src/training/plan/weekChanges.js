import { findExercise } from '../../catalog/exercises/index.js';
import { groupBy } from '../../collections/collections.js';
import { addDays } from '../../dates/dates.js';
import { calculateTargets } from '../../nutrition/targets.js';
import { LOAD_INCREASE } from '../lifting/liftProgression.js';
import {
  listExerciseChanges,
  listLoadAndRepChanges,
  listNewExercises,
  listSwaps,
  listValueChange,
} from './adjustments.js';
import { PAIN_RUN_CHANGE } from './volumeProgression.js';
import { getUsualWeek, summarizePrescription } from './weekPrescription.js';

/**
 * Explains one discipline's volume as a chain: back from a different week to the usual one, sets
 * lost or regained with exercises, the earned change, any limit on it, and whatever makes the next
 * week temporarily easier.
 */
function listVolumeChanges({ kind, volumes, earned, progression, swapCause, easingReason }) {
  const { last, lastUsual, nextUsual, next } = volumes;
  const { limit, earnedVolume, baseVolume = lastUsual } = progression;
  const easing = listValueChange({ kind, reason: easingReason, before: nextUsual, after: next });
  const earnedChanges =
    earned.change === 0 || baseVolume === 0
      ? []
      : [{ kind, ...earned, before: baseVolume, after: limit ? earnedVolume : nextUsual }];

  return [
    ...(easing.length > 0
      ? []
      : listValueChange({ kind, reason: 'backToUsual', before: last, after: lastUsual })),
    ...listValueChange({ kind, ...swapCause, before: lastUsual, after: baseVolume }),
    ...earnedChanges,
    ...listValueChange({
      kind,
      reason: limit ?? 'minutes',
      before: earnedChanges[0]?.after ?? baseVolume,
      after: nextUsual,
    }),
    ...easing,
  ];
}

function findSwapCause({ week, nextWeek, painArea }) {
  if (nextWeek.hasPainCut) return { reason: 'pain', area: painArea };
  return { reason: nextWeek.painAreas.length < week.painAreas.length ? 'painCleared' : 'outgrown' };
}

function explainSwap(swap, { nextWeek, swapCause }) {
  const [previous, next] = [findExercise(swap.before), findExercise(swap.after)];
  const isOutgrown =
    nextWeek.exerciseProgress[swap.before]?.isOutgrown &&
    previous.pattern === next?.pattern &&
    !previous.loadedAreas.includes(swapCause.area);
  return isOutgrown ? { ...swap, reason: 'outgrown' } : { ...swap, ...swapCause };
}

function listEarnedLoadChanges({ logged, nextUsual, holds }) {
  const isHeld = (slot) => holds.some((hold) => hold.exerciseId === slot.exerciseId);
  const hasRisingLoad = logged.slots.some((slot) => slot.loadKg !== null && !isHeld(slot));
  const repChanges = listExerciseChanges('reps', logged, nextUsual);
  return [
    // Listed even when rounding hides it: the unrounded load has still risen.
    ...(hasRisingLoad
      ? [
          {
            kind: 'loads',
            reason: 'manageable',
            change: LOAD_INCREASE,
            exercises: listExerciseChanges('loadKg', logged, nextUsual),
          },
        ]
      : []),
    ...(repChanges.length > 0
      ? [{ kind: 'reps', reason: 'manageable', exercises: repChanges }]
      : []),
    ...[...groupBy(holds, (hold) => hold.reason)].map(([reason, group]) => ({
      kind: 'heldLoads',
      reason,
      exerciseIds: group.map((hold) => hold.exerciseId),
    })),
  ];
}

function listKcalChanges(profile, nextWeek) {
  const before = calculateTargets(profile, addDays(nextWeek.startDate, -1));
  const after = calculateTargets(profile, nextWeek.startDate);
  if (![before, after].some(({ derivation }) => derivation.limit === 'race')) return [];
  return listValueChange({
    kind: 'kcal',
    reason: nextWeek.phase ?? 'profile',
    before: before.kcal,
    after: after.kcal,
  });
}

function listRunningChanges({ week, nextWeek }) {
  const isNewStage = nextWeek.runWalkStage !== week.runWalkStage;
  const isNewPhase = nextWeek.phase !== null && nextWeek.phase !== week.phase;
  return [
    ...(isNewStage
      ? [
          {
            kind: 'runWalk',
            reason: 'manageable',
            before: week.runWalkStage,
            after: nextWeek.runWalkStage,
          },
        ]
      : []),
    ...listValueChange({
      kind: 'pace',
      reason: 'loggedRuns',
      before: week.thresholdPaceSecPerKm,
      after: nextWeek.thresholdPaceSecPerKm,
    }),
    ...(isNewPhase ? [{ kind: 'phase', reason: nextWeek.phase, after: nextWeek.phase }] : []),
  ];
}

/** Lists every difference between `week` and `nextWeek`, each with its reason. */
export function listWeekChanges({
  profile,
  week,
  nextWeek,
  verdict,
  painArea,
  lifting,
  liftVolume,
  runVolume,
}) {
  const summaries = {
    last: summarizePrescription(week, week.layout),
    lastUsual: summarizePrescription(getUsualWeek(week)),
    nextUsual: summarizePrescription(getUsualWeek(nextWeek)),
    next: summarizePrescription(nextWeek),
  };
  const { last, lastUsual, nextUsual, next } = summaries;
  const logged = summarizePrescription({
    ...getUsualWeek(week),
    exerciseProgress: lifting.loggedProgress,
  });
  const readVolumes = (field) =>
    Object.fromEntries(Object.entries(summaries).map(([name, summary]) => [name, summary[field]]));

  const easingReason = nextWeek.isLighter ? 'lighterWeek' : nextWeek.phase;
  const continuingSlots = next.slots.filter((slot) =>
    lastUsual.slots.some(({ exerciseId }) => exerciseId === slot.exerciseId),
  );
  const swapCause = findSwapCause({ week, nextWeek, painArea });
  const earned = { reason: verdict.reason, change: verdict.volumeChange };
  const runVolumes = readVolumes('runKm');
  const runChain = nextWeek.hasPainCut
    ? {
        volumes: { ...runVolumes, lastUsual: runVolume.earnedVolume / (1 + PAIN_RUN_CHANGE) },
        earned: { reason: 'pain', area: painArea, change: PAIN_RUN_CHANGE },
      }
    : { volumes: runVolumes, earned };

  return [
    ...(verdict.volumeChange === 0 && verdict.reason
      ? [{ kind: 'hold', reason: verdict.reason }]
      : []),
    ...listVolumeChanges({
      kind: 'liftVolume',
      volumes: readVolumes('setCount'),
      earned,
      progression: liftVolume,
      swapCause,
      easingReason,
    }),
    ...listVolumeChanges({ kind: 'runVolume', ...runChain, progression: runVolume, easingReason }),
    ...listSwaps(lastUsual, nextUsual).map((swap) => explainSwap(swap, { nextWeek, swapCause })),
    ...listNewExercises(last, { slots: continuingSlots }, 'backToUsual'),
    ...listNewExercises(nextUsual, next, easingReason),
    ...listLoadAndRepChanges(lastUsual, logged, 'loggedSets'),
    ...(verdict.volumeChange > 0
      ? listEarnedLoadChanges({ logged, nextUsual, holds: lifting.holds })
      : []),
    ...listRunningChanges({ week, nextWeek }),
    ...listKcalChanges(profile, nextWeek),
  ];
}
