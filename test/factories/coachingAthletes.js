import { addDays } from '@kilomile/domain';
import { TODAY, buildProfile } from './athletes.js';

export const KG_PER_LB = 0.45359237;
export const KM_PER_MI = 1.609344;

function buildKnownLifts(squatKg, benchKg, deadliftKg) {
  return [
    { exerciseId: 'back-squat', loadKg: squatKg, reps: 1 },
    { exerciseId: 'bench-press', loadKg: benchKg, reps: 1 },
    { exerciseId: 'deadlift', loadKg: deadliftKg, reps: 1 },
  ];
}

const buildRaceGoal = (distance, weekCount) => ({
  distance,
  date: addDays(TODAY, weekCount * 7 - 1),
});

/** Six intakes that span the athletes whom the planner serves. */
export const COACHING_PROFILES = {
  halfMarathoner: buildProfile({
    weightKg: 185 * KG_PER_LB,
    weightUnit: 'lb',
    distanceUnit: 'mi',
    knownLifts: buildKnownLifts(275 * KG_PER_LB, 205 * KG_PER_LB, 335 * KG_PER_LB),
    weeklyRunKm: 15 * KM_PER_MI,
    longestRunKm: 7 * KM_PER_MI,
    fiveKSeconds: 1470,
    availableDays: [0, 1, 3, 4, 6],
    minutesPerDay: 60,
    minutesByDay: { 6: 120 },
    raceGoal: buildRaceGoal('halfMarathon', 14),
  }),
  beginner: buildProfile({
    birthYear: 1979,
    weightKg: 92,
    liftLevel: 'beginner',
    runLevel: 'beginner',
    fiveKSeconds: null,
    injuries: ['knee'],
    equipment: [],
    availableDays: [0, 2, 4],
    minutesPerDay: 30,
  }),
  marathoner: buildProfile({
    sex: 'female',
    heightCm: 165,
    weightKg: 56,
    weeklyRunKm: 60,
    longestRunKm: 22,
    fiveKSeconds: 1230,
    trainingPriority: 'running',
    liftLevel: 'beginner',
    runLevel: 'advanced',
    availableDays: [0, 1, 2, 3, 4, 5, 6],
    minutesPerDay: 60,
    minutesByDay: { 6: 150 },
    raceGoal: buildRaceGoal('marathon', 18),
  }),
  powerlifter: buildProfile({
    weightKg: 100,
    liftLevel: 'advanced',
    runLevel: 'beginner',
    fiveKSeconds: null,
    knownLifts: buildKnownLifts(220, 150, 250),
    longestRunKm: 1,
    availableDays: [0, 1, 2, 4, 5],
    trainingPriority: 'strength',
    raceGoal: buildRaceGoal('fiveK', 12),
  }),
  homeLifter: buildProfile({
    sex: 'female',
    heightCm: 168,
    weightKg: 62,
    goal: 'gain',
    fiveKSeconds: null,
    equipment: ['dumbbells', 'pullUpBar'],
    maxDumbbellKg: 20,
    availableDays: [0, 1, 3, 5],
    minutesPerDay: 45,
  }),
  advancedHybrid: buildProfile({
    liftLevel: 'advanced',
    runLevel: 'advanced',
    fiveKSeconds: null,
    weeklyRunKm: 65,
    longestRunKm: 22,
    liftsPerWeek: 3,
    runsPerWeek: 6,
    availableDays: [0, 1, 2, 3, 4, 6],
    doubleSessionDays: [0, 1, 2, 3, 4],
    minutesByDay: { 6: 150 },
  }),
};
