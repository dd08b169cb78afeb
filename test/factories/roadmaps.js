import { convertToKg, convertToKm, createRecordSet } from '@kilomile/domain';
import { TODAY, buildProfile } from './athletes.js';
import { applyOperation } from './plans.js';

/** The options of a projection on TODAY that never waits. */
export const PROJECTION_OPTIONS = { today: TODAY, waitForIdle: () => Promise.resolve() };

const createBestLift = (exerciseId, loadLb) => ({
  exerciseId,
  loadKg: convertToKg(loadLb, 'lb'),
  reps: 1,
});

/** A lifter who runs 15 miles a week, with a half marathon on the 14th Sunday from TODAY. */
export const HALF_MARATHON_ANSWERS = {
  weightUnit: 'lb',
  distanceUnit: 'mi',
  weightKg: convertToKg(185, 'lb'),
  knownLifts: [
    createBestLift('back-squat', 275),
    createBestLift('bench-press', 205),
    createBestLift('deadlift', 335),
  ],
  weeklyRunKm: convertToKm(15, 'mi'),
  longestRunKm: convertToKm(7, 'mi'),
  fiveKSeconds: 1470,
  availableDays: [0, 1, 3, 4, 6],
  minutesPerDay: 60,
  minutesByDay: { 6: 120 },
  raceGoal: { distance: 'halfMarathon', date: '2027-04-11' },
};

/** Returns the record set of an athlete who has finished the intake and has no plan. */
export function buildIntakeRecords(profileOverrides) {
  const payload = { date: TODAY, changes: buildProfile(profileOverrides) };
  return applyOperation(createRecordSet(), 'updateProfile', payload);
}
