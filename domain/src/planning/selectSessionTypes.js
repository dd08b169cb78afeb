import { findTrainableRegions } from '../lifting/exerciseSelection.js';
import { getSlotsFocus } from '../lifting/routines.js';
import { getSessionCounts } from '../scheduling/sessionCounts.js';
import { listLiftFocuses, listRunFocuses, orderByImportance } from '../scheduling/sessionMix.js';
import { isLift, isQualityRun, isTrainingRun } from '../sessions/sessionTypes.js';

// An entry is `{ focus }`. One that stands for a routine also has its `routineId`.

const MAX_RESTRICTED_LIFT_COUNT = 2;

// With fewer lifts than routines, the routines continue in turn from week to week.
function listRoutineEntries(routines, { liftCount, weekIndex, customExercises }) {
  const firstIndex = liftCount % routines.length === 0 ? 0 : (weekIndex - 1) * liftCount;
  return Array.from({ length: liftCount }, (_, index) => {
    const { id, exerciseSlots } = routines[(firstIndex + index) % routines.length];
    return {
      focus: getSlotsFocus(exerciseSlots, customExercises),
      routineId: id,
      hasFixedFocus: true,
    };
  });
}

function listLiftEntries(liftCount, { profile, limits }) {
  const { hasLower, hasUpper } = findTrainableRegions(limits);
  if (hasLower && hasUpper) return listLiftFocuses(liftCount, profile).map((focus) => ({ focus }));
  const length = Math.min(liftCount, MAX_RESTRICTED_LIFT_COUNT);
  return Array.from({ length }, () => ({ focus: hasLower ? 'lower' : 'upper' }));
}

/** Returns the entries of a whole week under `profile`, most important first. */
export function selectSessionTypes(
  profile,
  { runKm, aerobicType, limits, weekIndex, customExercises },
) {
  const { liftCount, runCount } = getSessionCounts(profile, runKm);
  const lifts =
    profile.routines.length > 0
      ? listRoutineEntries(profile.routines, { liftCount, weekIndex, customExercises })
      : listLiftEntries(liftCount, { profile, limits });

  const hasLongRun = aerobicType === 'easy';
  const hasQualityRuns = hasLongRun && profile.runLevel !== 'beginner';
  const runs = listRunFocuses(runCount, { hasLongRun, hasQualityRuns }).map((focus) => ({ focus }));
  return orderByImportance({ lifts, runs }, profile);
}

/** Returns what is left of `entries` beside a race: a short quality run, an upper-body lift and an easy run. */
export function selectRaceWeekTypes(entries, { qualityDays }) {
  const upperLift = entries.find(({ focus }) => focus === 'upper') ?? { focus: 'upper' };
  const hasQualityRun = entries.some(isQualityRun) && qualityDays.length > 0;
  const runCount = entries.filter(isTrainingRun).length;
  return [
    runCount > 1 &&
      (hasQualityRun ? { focus: 'interval', allowedDays: qualityDays } : { focus: 'easy' }),
    entries.some(isLift) && upperLift,
    runCount > 0 && { focus: 'easy' },
  ].filter(Boolean);
}
