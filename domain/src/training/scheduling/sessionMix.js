import { isLiftFocus } from '../sessions.js';

const MAX_SESSION_COUNT = 6;
const MAX_NOVICE_SESSION_COUNT = 5;

// One mix for each session count, most important session first. 'interval' stands for the week's
// quality run: its rules are stricter than a tempo run's, so either fits on its day.
const MIXES_BY_PRIORITY = {
  strength: [
    ['full'],
    ['full', 'long'],
    ['full', 'long', 'full'],
    ['lower', 'upper', 'long', 'full'],
    ['lower', 'upper', 'long', 'full', 'interval'],
    ['lower', 'upper', 'long', 'lower', 'upper', 'interval'],
  ],
  balanced: [
    ['full'],
    ['long', 'full'],
    ['long', 'full', 'full'],
    ['long', 'lower', 'upper', 'interval'],
    ['long', 'lower', 'upper', 'interval', 'easy'],
    ['long', 'lower', 'upper', 'interval', 'full', 'easy'],
  ],
  running: [
    ['long'],
    ['long', 'full'],
    ['long', 'full', 'interval'],
    ['long', 'full', 'interval', 'easy'],
    ['long', 'full', 'interval', 'easy', 'easy'],
    ['long', 'lower', 'interval', 'upper', 'easy', 'easy'],
  ],
};

function adaptLiftsToBeginner(mix, trainingPriority) {
  const maxLiftCount = trainingPriority === 'strength' ? 3 : 2;
  return mix.map((focus, index) => {
    if (!isLiftFocus(focus)) return focus;
    return mix.slice(0, index).filter(isLiftFocus).length < maxLiftCount ? 'full' : 'easy';
  });
}

// Three balanced days have one run, which is too few to train for a race.
function getMixPriority({ availableDays, trainingPriority = 'balanced', raceGoal }) {
  const needsSecondRun = raceGoal && trainingPriority === 'balanced' && availableDays.length === 3;
  return needsSecondRun ? 'running' : trainingPriority;
}

/** Returns the focus of each weekly session. */
export function getSessionMix(profile) {
  const { availableDays, liftLevel, runLevel } = profile;
  const trainingPriority = getMixPriority(profile);
  const isNovice = liftLevel === 'beginner' && runLevel === 'beginner';
  const sessionCount = Math.min(
    availableDays.length,
    isNovice ? MAX_NOVICE_SESSION_COUNT : MAX_SESSION_COUNT,
  );
  const mix = MIXES_BY_PRIORITY[trainingPriority][sessionCount - 1] ?? [];

  const runAdaptedMix = mix.map((focus) =>
    focus === 'interval' && runLevel === 'beginner' ? 'easy' : focus,
  );
  return liftLevel === 'beginner'
    ? adaptLiftsToBeginner(runAdaptedMix, trainingPriority)
    : runAdaptedMix;
}
