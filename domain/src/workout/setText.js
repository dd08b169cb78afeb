import { REP_UNIT_SUFFIXES } from '../catalog/exercises/index.js';
import { formatCount } from '../numbers/numberText.js';
import { formatLoad, formatLoadNumber } from '../sessions/loadText.js';

export function formatSetReps(reps, { repUnit }) {
  return repUnit === 'rep' ? formatCount(reps, 'rep') : `${reps}${REP_UNIT_SUFFIXES[repUnit]}`;
}

function joinLoadAndReps(loadText, reps, { repUnit }) {
  return `${loadText} × ${reps}${REP_UNIT_SUFFIXES[repUnit]}`;
}

/** Formats as "60 kg × 8", "12 reps" or "30 s". */
export function formatSetWithUnit({ loadKg, reps }, { exercise, weightUnit }) {
  if (!loadKg) return formatSetReps(reps, exercise);
  return joinLoadAndReps(formatLoad(loadKg, { exercise, weightUnit }), reps, exercise);
}

/** Formats as "60 × 8", for a table whose heading names the unit. */
export function formatShortSet({ loadKg, reps }, { exercise, weightUnit }) {
  if (!loadKg) return formatSetReps(reps, exercise);
  return joinLoadAndReps(formatLoadNumber(loadKg, { exercise, weightUnit }), reps, exercise);
}

function groupConsecutiveLoads(sets) {
  const groups = [];
  for (const { loadKg, reps } of sets) {
    if (groups.at(-1)?.loadKg !== loadKg) groups.push({ loadKg, repCounts: [] });
    groups.at(-1).repCounts.push(reps);
  }
  return groups;
}

/** Formats as "60 kg × 8, 8 · 55 kg × 7" or "12, 10 reps". Warm-ups show only if there is nothing else. */
export function formatSetList(allSets, { exercise, weightUnit }) {
  const mainSets = allSets.filter((set) => set.setType !== 'warmUp');
  const sets = mainSets.length > 0 ? mainSets : allSets;
  if (sets.length === 1) return formatSetWithUnit(sets[0], { exercise, weightUnit });

  const groupTexts = groupConsecutiveLoads(sets).map(({ loadKg, repCounts }) => {
    const repsText = repCounts.join(', ');
    if (loadKg)
      return joinLoadAndReps(formatLoad(loadKg, { exercise, weightUnit }), repsText, exercise);
    return `${repsText}${REP_UNIT_SUFFIXES[exercise.repUnit] || ' reps'}`;
  });
  return groupTexts.join(' · ');
}
