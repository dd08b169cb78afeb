import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildChatRecords } from '@kilomile/test/factories/chats.js';
import fc from 'fast-check';
import {
  BODY_AREAS,
  DIET_EXCLUSIONS,
  EQUIPMENT,
  EXERCISES,
  FOODS,
  GOALS,
  LEVELS,
  MEAL_KCAL_SHARES,
  MEAL_SLOTS,
  SEXES,
  exerciseSlotSchema,
  findExercise,
  findFood,
  wholeMealItemsSchema,
  resolveDayTargets,
  sumNutrients,
} from '../index.js';
import { createAssistantReply, parseModelReply } from '../serverRules.js';
import { INTENT_TYPES } from './intentSchemas.js';

const SEED = 20270104;
const ATHLETE_COUNT = 16;
const OUTPUTS_PER_ATHLETE = 60;

const profileArbitrary = fc.record({
  sex: fc.constantFrom(...SEXES),
  weightKg: fc.integer({ min: 45, max: 130 }),
  goal: fc.constantFrom(...GOALS),
  liftLevel: fc.constantFrom(...LEVELS),
  weightUnit: fc.constantFrom('kg', 'lb'),
  hasLevelDays: fc.boolean(),
  equipment: fc.subarray(EQUIPMENT),
  injuries: fc.subarray(BODY_AREAS, { maxLength: 2 }),
  dietExclusions: fc.subarray(DIET_EXCLUSIONS, { maxLength: 6 }),
});

function preferValues(values, otherArbitrary) {
  return fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 5 }, otherArbitrary);
}

function createTypeArbitrary(assistant, changingTypes) {
  return preferValues(changingTypes, fc.constantFrom(...Object.keys(INTENT_TYPES[assistant])));
}

function createCoachIntentArbitrary(records) {
  const slots = Object.values(records.session).flatMap((session) => session.exerciseSlots);
  const anyName = preferValues(
    EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases]),
    fc.string(),
  );
  const request = fc.record({
    name: preferValues(
      slots.map((slot) => findExercise(slot.exerciseId).name),
      anyName,
    ),
    replacement: fc.oneof(fc.constant(''), anyName),
  });
  return fc.record({
    type: createTypeArbitrary('coach', [
      'swapExercises',
      'limitEquipment',
      'avoidEquipment',
      'spareArea',
    ]),
    day: preferValues(['unspecified', 'today'], fc.constantFrom('tomorrow', 'Thursday')),
    exercises: fc.array(request, { maxLength: 5 }),
    equipment: fc.subarray(EQUIPMENT),
    bodyArea: fc.constantFrom('unspecified', ...BODY_AREAS),
  });
}

function createNutritionIntentArbitrary(records) {
  const items = Object.values(records.meal).flatMap((meal) => meal.items);
  const anyName = preferValues(
    FOODS.flatMap(({ name, aliases }) => [name, ...aliases]),
    fc.string(),
  );
  return fc.record({
    type: createTypeArbitrary('nutrition', ['swapFood', 'addFood', 'removeFood']),
    slot: fc.oneof(fc.constant('unspecified'), fc.constantFrom(...MEAL_SLOTS)),
    food: fc.oneof(fc.constantFrom(...items.map((item) => item.food)), anyName),
    replacement: anyName,
    grams: preferValues([0, 0, 0, 15, 120, 400, 7500], fc.double()),
  });
}

/** Returns `{ records, entry }` for each swap and meal change that random model outputs yield. */
function sampleProposalEntries(assistant, createIntentArbitrary) {
  return athleteRecordSets.flatMap((records, athleteIndex) => {
    const outputArbitrary = fc.oneof(
      {
        arbitrary: fc.record({ intent: createIntentArbitrary(records), text: fc.string() }),
        weight: 9,
      },
      fc.jsonValue(),
    );
    return fc
      .sample(outputArbitrary, {
        seed: SEED + athleteIndex,
        numRuns: OUTPUTS_PER_ATHLETE,
        unbiased: true,
      })
      .map((output) => parseModelReply(assistant, output))
      .filter(Boolean)
      .map(({ intent, text }) =>
        createAssistantReply({
          assistant,
          request: { requestId: 'request', text: '' },
          now: new Date(NOW),
          intent,
          modelText: text,
          records,
          today: TODAY,
        }),
      )
      .flatMap(({ proposal }) => proposal?.swapExercises ?? proposal?.replaceMealItems ?? [])
      .map((entry) => ({ records, profile: records.profile.profile, entry }));
  });
}

function listViolations(samples, isViolation) {
  return samples.filter(isViolation).map(({ entry }) => entry);
}

function calculateShareError({ records, entry: { date, slot, after } }) {
  const { kcal } = resolveDayTargets({
    targetsList: [records.targets[TODAY]],
    today: TODAY,
    sessions: Object.values(records.session),
    date,
  });
  return Math.abs(sumNutrients(after.items).kcal / (kcal * MEAL_KCAL_SHARES[slot]) - 1);
}

const athleteRecordSets = fc
  .sample(profileArbitrary, { seed: SEED, numRuns: ATHLETE_COUNT, unbiased: true })
  .map((profile) => buildChatRecords({ profile }));
const swaps = sampleProposalEntries('coach', createCoachIntentArbitrary);
const mealChanges = sampleProposalEntries('nutrition', createNutritionIntentArbitrary);

test('samples enough proposals for the properties to mean something', () => {
  assert.ok(
    Math.min(swaps.length, mealChanges.length) >= 100,
    `received ${swaps.length} swaps and ${mealChanges.length} meal changes`,
  );
});

test('no model output yields an exercise that needs missing equipment', () => {
  const violations = listViolations(swaps, ({ profile, entry }) =>
    findExercise(entry.after.exerciseId).equipment.some(
      (item) => !profile.equipment.includes(item),
    ),
  );

  assert.deepEqual(violations, []);
});

test('no model output yields an exercise that loads an injury', () => {
  const violations = listViolations(swaps, ({ profile, entry }) =>
    findExercise(entry.after.exerciseId).loadedAreas.some((area) =>
      profile.injuries.includes(area),
    ),
  );

  assert.deepEqual(violations, []);
});

test('no model output yields an invalid exercise slot', () => {
  assert.deepEqual(
    listViolations(swaps, ({ entry }) => !exerciseSlotSchema.isValidSync(entry.after)),
    [],
  );
});

test('no model output yields an excluded food', () => {
  const violations = listViolations(mealChanges, ({ profile, entry }) =>
    entry.after.items
      .flatMap((item) => findFood(item.foodId).tags)
      .some((tag) => profile.dietExclusions.includes(tag)),
  );

  assert.deepEqual(violations, []);
});

test('no model output takes a meal more than 5% from its share', () => {
  assert.deepEqual(
    listViolations(mealChanges, (sample) => calculateShareError(sample) > 0.05),
    [],
  );
});

test('no model output yields invalid meal items', () => {
  assert.deepEqual(
    listViolations(
      mealChanges,
      ({ entry }) => !wholeMealItemsSchema.isValidSync(entry.after.items),
    ),
    [],
  );
});
