import { isLongRace } from '../running/raceDemands.js';
import { countWeeksToRace, getRacePhase, isTapering } from '../running/racePhases.js';

// A reduction multiplies a week's baselines, and leaves them as they are for later weeks.

export const LIGHTER_WEEK_FRACTION = 0.7;

const LIGHT_LIFTING = { setCountFactor: LIGHTER_WEEK_FRACTION, loadFactor: 0.9 };
const RESTART = { runDistanceFactor: 0.8, setCountFactor: 0.8, loadFactor: 0.9 };
// By the number of weeks until race week.
const TAPER_RUN_FACTORS = [0.25, 0.52, 0.59];
// One factor for each week after race week.
const RECOVERY_RUN_FACTORS = {
  fiveK: [0.7],
  tenK: [0.6],
  halfMarathon: [0.4, 0.7],
  marathon: [0.25, 0.5, 0.65, 0.8],
};
const EASY_RECOVERY_WEEK_COUNTS = { fiveK: 1, tenK: 1, halfMarathon: 1, marathon: 2 };

export function createReduction(reason, factors) {
  return { reason, runDistanceFactor: 1, setCountFactor: 1, loadFactor: 1, ...factors };
}

export function multiplyReductions(reductions, factorName) {
  return reductions.reduce((product, reduction) => product * reduction[factorName], 1);
}

function countWeeksSinceRace({ trainingState: { lastRace }, startDate }) {
  return -countWeeksToRace(lastRace, startDate);
}

/** Recovery follows a race that was run, whatever has become of its goal. */
export function getWeekPhase({ trainingState, planInputs, startDate }) {
  const goalPhase = getRacePhase(planInputs.raceGoal, startDate);
  if (goalPhase === 'race') return goalPhase;
  if (getRacePhase(trainingState.lastRace, startDate) === 'recovery') return 'recovery';
  return goalPhase === 'recovery' ? null : goalPhase;
}

/** Returns whether `week` is so soon after a race that all its running is easy. */
export function isEarlyRecovery(week) {
  const { lastRace } = week.trainingState;
  return (
    lastRace !== null && countWeeksSinceRace(week) <= EASY_RECOVERY_WEEK_COUNTS[lastRace.distance]
  );
}

export function isRestartWeek(week) {
  return week.takesRestart || week.trainingState.isRestarting;
}

// A 5K or 10K lightens only race week's lifting.
function createRaceReduction(week) {
  const { phase, planInputs, trainingState, startDate } = week;
  if (phase === 'recovery') {
    const { distance } = trainingState.lastRace;
    const runDistanceFactor = RECOVERY_RUN_FACTORS[distance][countWeeksSinceRace(week) - 1];
    const hasLightLifting = isLongRace(distance) && isEarlyRecovery(week);
    return createReduction(phase, { runDistanceFactor, ...(hasLightLifting && LIGHT_LIFTING) });
  }
  if (!isTapering(phase)) return null;

  const isRunWalk = trainingState.runWalkStage !== null;
  const runDistanceFactor =
    TAPER_RUN_FACTORS[isRunWalk ? 1 : countWeeksToRace(planInputs.raceGoal, startDate)];
  if (phase === 'race') return createReduction(phase, { runDistanceFactor, ...LIGHT_LIFTING });
  // Run/walk sessions are too short to need a taper, and each week of them still builds.
  if (isRunWalk) return null;
  const setCountFactor = isLongRace(planInputs.raceGoal.distance) ? LIGHTER_WEEK_FRACTION : 1;
  return createReduction(phase, { runDistanceFactor, setCountFactor });
}

// The cut for pain takes the place of a lighter week's cut in running.
function createLighterReduction({ isLighter, painCut }) {
  const runDistanceFactor = painCut ? 1 : LIGHTER_WEEK_FRACTION;
  return isLighter ? createReduction('lighterWeek', { runDistanceFactor, ...LIGHT_LIFTING }) : null;
}

/** Returns the reductions that follow from the state and phase of `week`. */
export function listReductions(week) {
  return [
    createRaceReduction(week),
    createLighterReduction(week.trainingState),
    isRestartWeek(week) && createReduction('restart', RESTART),
  ].filter(Boolean);
}
