import { listReadinessProblemsInSteps } from '@kilomile/domain';
import { useProjection } from '../../hooks/useProjection.js';

/** Returns why the athlete cannot get ready for `raceGoal`: undefined without one, and until it is known. */
export function useReadinessProblems(raceGoal) {
  // Readiness does not depend on the goal time, so typing one starts no projection.
  const options = raceGoal && { raceGoal: { distance: raceGoal.distance, date: raceGoal.date } };
  return useProjection(listReadinessProblemsInSteps, options);
}
