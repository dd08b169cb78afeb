import { clampNumber } from '../numbers/numbers.js';

// The blocks of each programme, in turn: the lowest reps of a main barbell lift, another barbell
// lift, another compound exercise and an isolation exercise.
const BLOCKS_BY_PROGRAMME = {
  general: [
    { main: 8, barbell: 8, compound: 10, isolation: 12 },
    { main: 6, barbell: 10, compound: 8, isolation: 10 },
    { main: 5, barbell: 7, compound: 12, isolation: 15 },
  ],
  strength: [
    { main: 5, barbell: 7, compound: 8, isolation: 10 },
    { main: 4, barbell: 6, compound: 6, isolation: 12 },
    { main: 6, barbell: 8, compound: 10, isolation: 15 },
  ],
  muscle: [
    { main: 8, barbell: 10, compound: 10, isolation: 12 },
    { main: 6, barbell: 8, compound: 8, isolation: 10 },
    { main: 10, barbell: 9, compound: 12, isolation: 15 },
  ],
};

const RESERVE_BY_BLOCK_WEEK = [3, 3, 2, 2, 1];
const MIN_BEGINNER_RESERVE = 2;
const LIGHTER_RESERVE = 5;
const RESERVE_WITHOUT_PLAN = 2;
const REP_RANGE_WIDTH = 2;
// A lift whose catalog range ends below this, such as the deadlift, always has a strength range.
const MIN_MODERATE_REPS = 10;

export function getProgramme({ trainingPriority, goal }) {
  if (trainingPriority === 'strength') return 'strength';
  return goal === 'gain' ? 'muscle' : 'general';
}

function getBlock(programme, blockIndex) {
  const blocks = BLOCKS_BY_PROGRAMME[programme];
  return blocks[blockIndex % blocks.length];
}

function getLowestReps({ isCompound, loadType, repRange }, { role, profile, blockIndex }) {
  const block = getBlock(getProgramme(profile), blockIndex);
  if (!isCompound) return block.isolation;
  if (loadType !== 'barbell') return block.compound;
  if (repRange[1] < MIN_MODERATE_REPS) return getBlock('strength', blockIndex).main;
  return role === 'main' ? block.main : block.barbell;
}

/** Returns `[min, max]` reps of `exercise` in a slot of `role`. */
export function getRepRange(exercise, { role, profile, blockIndex = 0 }) {
  if (exercise.repUnit !== 'rep') return exercise.repRange;
  const minReps = clampNumber(
    getLowestReps(exercise, { role, profile, blockIndex }),
    ...exercise.repRange,
  );
  return [minReps, minReps + REP_RANGE_WIDTH];
}

/** Loads rise through a block, so fewer reps are left in reserve each week. */
export function getTargetReserve({ profile, blockWeekIndex, loadFactor }) {
  if (loadFactor < 1) return LIGHTER_RESERVE;
  if (blockWeekIndex === undefined) return RESERVE_WITHOUT_PLAN;
  const reserve = RESERVE_BY_BLOCK_WEEK[blockWeekIndex] ?? RESERVE_BY_BLOCK_WEEK.at(-1);
  return profile.liftLevel === 'beginner' ? Math.max(reserve, MIN_BEGINNER_RESERVE) : reserve;
}
