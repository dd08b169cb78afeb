// Relative to the volume at the start of the plan.
export const MIN_VOLUME_FACTOR = 0.5;
export const MIN_PAIN_VOLUME_FACTOR = 0.25;
export const MAX_VOLUME_FACTOR = 1.5;

// Below this, a value differs from its limit only by floating-point error.
const TOLERANCE = 1e-9;

/** Returns `{ value, limit }`, where `limit` is 'floor' or the key of the lowest maximum that acted, or null. */
export function applyVolumeLimits(earnedValue, { floor, ...maxValuesByLimit }) {
  let result =
    earnedValue < floor - TOLERANCE
      ? { value: floor, limit: 'floor' }
      : { value: earnedValue, limit: null };
  for (const [limit, maxValue] of Object.entries(maxValuesByLimit)) {
    if (result.value > maxValue + TOLERANCE) result = { value: maxValue, limit };
  }
  return result;
}
