import { solve } from 'yalps';
import { sumBy } from '../collections/collections.js';
import { clampNumber, roundToStep } from '../numbers/numbers.js';

// A portion is `{ food, slot, grams, minG, maxG }`, where `grams` is the amount to stay close to.
// It may have a `changeCostFactor` and a rounding `stepG`. An optional one is left out below
// `minKeptG`, and otherwise raised to `minServedG`.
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
// A food is added only after those on the plate have changed.
const ADDITION_COST = 0.9;

/** Returns the fraction of `goal` that one gram of `portion` supplies. */
function getGoalFractionPerGram(portion, goal) {
  if (goal.slot && goal.slot !== portion.slot) return 0;
  return portion.food[goal.nutrient] / 100 / goal.amount;
}

function listPossibleChanges({ grams, minG, maxG, changeCostFactor = 1 }, portionIndex) {
  const rangeG = maxG - minG;
  if (grams === 0) return [{ portionIndex, deltaG: maxG, costPerGram: ADDITION_COST / maxG }];

  const costFactor = changeCostFactor / rangeG;
  const changes = [maxG - grams, minG - grams].flatMap((limitG) => {
    const smallLimitG = rangeG * SMALL_CHANGE_FRACTION;
    const smallG = clampNumber(limitG, -smallLimitG, smallLimitG);
    return [
      { portionIndex, deltaG: smallG, costPerGram: SMALL_CHANGE_COST * costFactor },
      { portionIndex, deltaG: limitG - smallG, costPerGram: LARGE_CHANGE_COST * costFactor },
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

function isTooSmallToServe({ grams, minKeptG = 0 }) {
  return grams < minKeptG;
}

function fixCountedPortion(portion) {
  const { food, minG, maxG, minServedG = 0 } = portion;
  if (!food.portionStep || minG === maxG) return [portion];
  if (isTooSmallToServe(portion)) return [];

  const stepG = food.portions[0].grams * food.portionStep;
  const grams = Math.max(stepG, minServedG, roundToStep(portion.grams, stepG));
  return [{ ...portion, grams, minG: grams, maxG: grams }];
}

function isPartlyServed({ grams, minServedG }) {
  return grams >= 1 && grams < minServedG;
}

function raiseToServedSize(portion) {
  const minG = Math.max(portion.minG, portion.minServedG ?? 0);
  return { ...portion, minG, grams: Math.max(portion.grams, minG) };
}

export function roundGrams(grams) {
  return roundToStep(grams, grams >= MIN_COARSE_STEP_GRAMS ? COARSE_STEP_G : 1);
}

function roundWeighedPortion(portion) {
  const { grams, minG, maxG, stepG } = portion;
  if (minG === maxG) return portion;
  return { ...portion, grams: stepG ? roundToStep(grams, stepG) : roundGrams(grams) };
}

/**
 * Returns the served `portions` with the grams that best meet `goals`. Counted foods, such as eggs,
 * are rounded first, and a second pass lets the weighed foods make up the difference. A third does
 * the same for portions that came out below their `minServedG`.
 */
export function solvePortions(portions, goals) {
  const countedPortions = optimizePortions(portions, goals).flatMap(fixCountedPortion);
  const weighedPortions = optimizePortions(countedPortions, goals);
  const servedPortions = weighedPortions
    .filter((portion) => !isTooSmallToServe(portion))
    .map(raiseToServedSize);
  const solvedPortions = weighedPortions.some(isPartlyServed)
    ? optimizePortions(servedPortions, goals)
    : servedPortions;
  return solvedPortions.map(roundWeighedPortion);
}
