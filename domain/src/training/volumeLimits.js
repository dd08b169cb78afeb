// A volume factor is relative to the plan's first week.
export const MIN_VOLUME_FACTOR = 0.5;
export const MIN_PAIN_VOLUME_FACTOR = 0.25;
export const MAX_VOLUME_FACTOR = 1.5;

/** The share of the available minutes that the first week uses, so that progression has room. */
export const FIRST_WEEK_TIME_FRACTION = 0.85;
export const LIGHTER_WEEK_FRACTION = 0.7;
