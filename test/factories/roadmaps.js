import { createRecordSet } from '@kilomile/domain';
import { TODAY, buildProfile } from './athletes.js';
import { COACHING_PROFILES } from './coachingAthletes.js';
import { applyOperation } from './plans.js';

/** The options of a projection on TODAY that never waits. */
export const PROJECTION_OPTIONS = { today: TODAY, waitForIdle: () => Promise.resolve() };

/** A lifter who runs 15 miles a week, with a half marathon on the 14th Sunday from TODAY. */
export const HALF_MARATHON_ANSWERS = COACHING_PROFILES.halfMarathoner;

/** Returns the record set of an athlete who has finished the intake and has no plan. */
export function buildIntakeRecords(profileOverrides) {
  const payload = { date: TODAY, changes: buildProfile(profileOverrides) };
  return applyOperation(createRecordSet(), 'updateProfile', payload);
}
