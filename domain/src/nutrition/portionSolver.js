import { solve } from 'yalps';
import { sumBy } from '../collections/collections.js';
import { clampNumber, roundToStep } from '../numbers/numbers.js';

// A portion is `{ food, slot, grams, minG, maxG }`, where `grams` is the amount to stay close to.
// A goal is `{ nutrient, slot, amount, slack, weight }`. It counts the portions of its `slot`, or
// all without one. Each unit of relative error beyond `slack` costs `weight`.

const MAX_PIVOTS = 2000;
const MIN_COARSE_STEP_GRAMS = 40;
const COARSE_STEP_G = 5;
// Costs are for a change across a portion's whole range. The first part is cheaper, so that many
// portions change a little before one changes a lot.
const SMALL_CHANGE_FRACTION = 0.25;
const SMALL_CHANGE_COST = 0.1;
const LARGE_CHANGE_COST = 0.5;

/** Returns the fraction of `goal` that one gram of `portion` supplies. */
function getGoalFractionPerGram(portion, goal) {
  if (goal.slot && goal.slot !== portion.slot) return 0;
  return portion.food[goal.nutrient] / 100 / goal.amount;
}

function listPossibleChanges({ grams, minG, maxG }, portionIndex) {
  const rangeG = maxG - minG;
  const changes = [maxG - grams, minG - grams].flatMap((limitG) => {
    const smallLimitG = rangeG * SMALL_CHANGE_FRACTION;
    const smallG = clampNumber(limitG, -smallLimitG, smallLimitG);
    return [
      { portionIndex, deltaG: smallG, costPerGram: SMALL_CHANGE_COST / rangeG },
      { portionIndex, deltaG: limitG - smallG, costPerGram: LARGE_CHANGE_COST / rangeG },
    ];
  });
  return changes.filter((change) => change.deltaG !== 0);
}

// yalps can cycle while it looks for a feasible start, so this model is feasible at the origin:
// no portion has changed, and each goal's error sits at a ceiling from which a variable lowers it.
function createModel({ portions, goals, changes }) {
  const constraints = [];
  const variables = [];
  const goalRows = goals.map((goal, index) => ({
    goal,
    over: `over${index}`,
    under: `under${index}`,
  }));

  for (const [index, { goal, over, under }] of goalRows.entries()) {
    const key = `errorReduction${index}`;
    const error =
      sumBy(portions, (portion) => portion.grams * getGoalFractionPerGram(portion, goal)) - 1;
    const errorCeiling = Math.abs(error) + 1;
    constraints.push(
      [over, { max: errorCeiling - error }],
      [under, { max: errorCeiling + error }],
      [key, { max: errorCeiling - goal.slack }],
    );
    variables.push([key, { score: goal.weight, [over]: 1, [under]: 1, [key]: 1 }]);
  }

  // A change's variable is the fraction of it that is applied, from 0 to 1.
  for (const [key, { portionIndex, deltaG, costPerGram }] of changes.entries()) {
    const coefficients = [
      ['score', -costPerGram * Math.abs(deltaG)],
      [key, 1],
    ];
    for (const { goal, over, under } of goalRows) {
      const effect = deltaG * getGoalFractionPerGram(portions[portionIndex], goal);
      if (effect !== 0) coefficients.push([over, effect], [under, -effect]);
    }
    constraints.push([key, { max: 1 }]);
    variables.push([key, coefficients]);
  }
  return { direction: 'maximize', objective: 'score', constraints, variables };
}

function optimizePortions(portions, goals) {
  const changes = portions.flatMap(listPossibleChanges);
  const solution = solve(createModel({ portions, goals, changes }), { maxPivots: MAX_PIVOTS });
  // The starting portions are still a valid meal, and the day shows what they miss.
  if (solution.status !== 'optimal') return portions;

  const gramsByIndex = portions.map((portion) => portion.grams);
  const appliedFractions = new Map(solution.variables);
  for (const [key, { portionIndex, deltaG }] of changes.entries()) {
    gramsByIndex[portionIndex] += deltaG * (appliedFractions.get(key) ?? 0);
  }
  return portions.map((portion, index) => ({ ...portion, grams: gramsByIndex[index] }));
}

function fixCountedPortion(portion) {
  const { food, minG, maxG } = portion;
  if (!food.portionStep || minG === maxG) return portion;

  const stepG = food.portions[0].grams * food.portionStep;
  const grams = Math.max(stepG, roundToStep(portion.grams, stepG));
  return { ...portion, grams, minG: grams, maxG: grams };
}

function roundWeighedPortion(portion) {
  if (portion.minG === portion.maxG) return portion;
  const stepG = portion.grams >= MIN_COARSE_STEP_GRAMS ? COARSE_STEP_G : 1;
  return { ...portion, grams: roundToStep(portion.grams, stepG) };
}

/**
 * Returns `portions` with the grams that best meet `goals`. Counted foods, such as eggs, are
 * rounded first, and a second pass lets the weighed foods make up the difference.
 */
export function solvePortions(portions, goals) {
  const countedPortions = optimizePortions(portions, goals).map(fixCountedPortion);
  return optimizePortions(countedPortions, goals).map(roundWeighedPortion);
}
