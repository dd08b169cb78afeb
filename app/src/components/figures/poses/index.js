import { ARM_FIGURES } from './arms.js';
import { FRONT_STANDING } from './basePoses.js';
import { CHEST_PRESS_FIGURES } from './chestPresses.js';
import { CONDITIONING_FIGURES } from './conditioning.js';
import { CORE_FIGURES } from './core.js';
import { HINGE_FIGURES } from './hinges.js';
import { LEG_ISOLATION_FIGURES } from './legIsolation.js';
import { LUNGE_FIGURES } from './lunges.js';
import { OLYMPIC_LIFT_FIGURES } from './olympicLifts.js';
import { PULL_FIGURES } from './pulls.js';
import { SHOULDER_FIGURES } from './shoulders.js';
import { SQUAT_FIGURES } from './squats.js';

const FIGURES_BY_EXERCISE_ID = {
  ...ARM_FIGURES,
  ...CHEST_PRESS_FIGURES,
  ...CONDITIONING_FIGURES,
  ...CORE_FIGURES,
  ...HINGE_FIGURES,
  ...LEG_ISOLATION_FIGURES,
  ...LUNGE_FIGURES,
  ...OLYMPIC_LIFT_FIGURES,
  ...PULL_FIGURES,
  ...SHOULDER_FIGURES,
  ...SQUAT_FIGURES,
};

const NEUTRAL_FIGURE = { isFront: true, poses: [{ ...FRONT_STANDING, arm: { angles: [16, 12] } }] };

/** An exercise outside the catalog has a figure that stands still. */
export function getFigure(exerciseId) {
  return FIGURES_BY_EXERCISE_ID[exerciseId] ?? NEUTRAL_FIGURE;
}
