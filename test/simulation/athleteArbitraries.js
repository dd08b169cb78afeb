import {
  ACTIVITY_LEVELS,
  BODY_AREAS,
  EQUIPMENT,
  GOALS,
  LEVELS,
  RACE_DISTANCES,
  SEXES,
  TRAINING_PRIORITIES,
  WEIGHT_UNITS,
  addDays,
} from '@kilomile/domain';
import fc from 'fast-check';
import { TODAY } from '../factories/athletes.js';

const createRange = (min, max) => fc.integer({ min, max });
const createChoice = (values) => fc.constantFrom(...values);
const createWeightedChoice = (weightsByValue) =>
  fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

const scheduleFields = {
  availableDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  minutesPerDay: createChoice([20, 30, 45, 60, 90, 150]),
  equipment: fc.subarray(EQUIPMENT),
};

const raceGoalArbitrary = fc.record(
  {
    distance: createChoice(Object.keys(RACE_DISTANCES)),
    date: createRange(3, 330).map((dayCount) => addDays(TODAY, dayCount)),
  },
  { noNullPrototype: true },
);

const profileArbitrary = fc.record({
  ...scheduleFields,
  sex: createChoice(SEXES),
  birthYear: createRange(1950, 2010),
  heightCm: createRange(150, 200),
  weightKg: createRange(42, 140),
  goal: createChoice(GOALS),
  activity: createChoice(ACTIVITY_LEVELS),
  liftLevel: createChoice(LEVELS),
  runLevel: createChoice(LEVELS),
  trainingPriority: createChoice(TRAINING_PRIORITIES),
  fiveKSeconds: fc.option(createRange(960, 2700)),
  weeklyRunKm: createChoice([0, 5, 12, 20, 35, 60, 100]),
  longestRunKm: createChoice([0, 2, 5, 8, 12, 18, 30]),
  injuries: fc.subarray(BODY_AREAS, { maxLength: 2 }),
  weightUnit: createChoice(WEIGHT_UNITS),
  raceGoal: fc.option(raceGoalArbitrary, { freq: 2 }),
});

const weekEventArbitrary = fc.record({
  outcome: createWeightedChoice({ good: 12, mixed: 3, hard: 1, painful: 1, absent: 2 }),
  painArea: createChoice(BODY_AREAS),
  paceFactor: createChoice([0.92, 1, 1, 1.08]),
  loadFactor: createChoice([0.9, 1, 1, 1, 1.1]),
  override: fc.oneof(
    { arbitrary: fc.constant(null), weight: 24 },
    { arbitrary: fc.constant({ isIll: true }), weight: 1 },
    { arbitrary: fc.record(scheduleFields, { noNullPrototype: true }), weight: 1 },
  ),
  profileChanges: fc.oneof(
    { arbitrary: fc.constant(null), weight: 12 },
    { arbitrary: fc.record(scheduleFields, { noNullPrototype: true }), weight: 1 },
  ),
});

/** Returns `athleteCount` pairs of a profile and one event for each of `weekCount` weeks. */
export function sampleAthletes({ seed, athleteCount, weekCount }) {
  const weekEvents = fc.array(weekEventArbitrary, { minLength: weekCount, maxLength: weekCount });
  return fc.sample(fc.record({ profile: profileArbitrary, weekEvents }), {
    seed,
    numRuns: athleteCount,
    unbiased: true,
  });
}
