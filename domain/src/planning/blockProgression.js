import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { getRacePhase, isTapering } from '../running/racePhases.js';
import { isIllWeek } from './overrides.js';
import { isWeekTrained } from './weekScore.js';

const BUILD_WEEKS_BEFORE_LIGHTER = 5;
const MAX_BLOCK_WEEK_COUNT = 6;

function isEasyPhase(phase) {
  return isTapering(phase) || phase === 'recovery';
}

/** Counts the build weeks in a row that end with `week`, provided that it is trained. */
export function countBuildWeeks(week) {
  const { isLighter, buildWeekCount } = week.trainingState;
  return isLighter || isIllWeek(week) || isEasyPhase(week.phase) ? 0 : buildWeekCount + 1;
}

function isTaperNear({ planInputs, startDate }) {
  return [1, 2].some((weekCount) =>
    isTapering(getRacePhase(planInputs.raceGoal, addDays(startDate, weekCount * DAYS_PER_WEEK))),
  );
}

/** Returns whether the check-in of a trained `week` proposes a lighter one. A near taper takes its place. */
export function isLighterWeekDue(week) {
  return countBuildWeeks(week) >= BUILD_WEEKS_BEFORE_LIGHTER && !isTaperNear(week);
}

/** Returns the block fields of the next TrainingState. A block ends with its lighter week or a race. */
export function advanceBlock(state, { week, checkIn, score }) {
  const buildWeekCount = isWeekTrained(score.all) ? countBuildWeeks(week) : 0;
  const isLighter =
    buildWeekCount > 0 && isLighterWeekDue(week) && Boolean(checkIn?.takesLighterWeek);
  const blockWeekIndex = state.blockWeekIndex + (buildWeekCount > 0 ? 1 : 0);
  const isBlockOver =
    state.isLighter ||
    week.phase === 'race' ||
    (blockWeekIndex >= MAX_BLOCK_WEEK_COUNT && !isLighter && !isTaperNear(week));
  const position = isBlockOver
    ? { blockIndex: state.blockIndex + 1, blockWeekIndex: 0 }
    : { blockWeekIndex };
  return { buildWeekCount, isLighter, ...position };
}
