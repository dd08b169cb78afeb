import { getAvailableMinutes } from '../profile/profileOptions.js';
import { isLift } from '../sessions/sessionTypes.js';
import { listDoubleDays } from './sessionCounts.js';

// By the number of lifts. From two on, each half of the body is trained twice.
const LIFT_SPLITS = [
  [],
  ['full'],
  ['full', 'full'],
  ['lower', 'upper', 'full'],
  ['lower', 'upper', 'lower', 'upper'],
  ['lower', 'upper', 'lower', 'upper', 'upper'],
  ['lower', 'upper', 'lower', 'upper', 'upper', 'lower'],
];

// 'interval' stands for the week's first quality run: its rules are stricter than a tempo run's, so
// either fits on its day.
const RUN_FOCUSES_BY_IMPORTANCE = ['long', 'interval', 'easy', 'easy', 'tempo', 'easy'];

const RUN_SHARE = { shortDay: 0.6, otherDay: 0.5 };
const MAX_SHORT_DAY_MIN = 40;
const MAX_SHARED_RUN_MIN = { beginner: 35, intermediate: 50, advanced: 60 };

export function listLiftFocuses(liftCount, { liftLevel }) {
  return liftLevel === 'beginner' ? Array(liftCount).fill('full') : LIFT_SPLITS[liftCount];
}

export function listRunFocuses(runCount, { hasLongRun, hasQualityRuns }) {
  const isAllowed = (focus) => (focus === 'long' ? hasLongRun : hasQualityRuns);
  return RUN_FOCUSES_BY_IMPORTANCE.slice(0, runCount).map((focus) =>
    isAllowed(focus) ? focus : 'easy',
  );
}

/** Alternates `lifts` and `runs`, so that a week with room for only two sessions has one of each. */
export function orderByImportance({ lifts, runs }, { trainingPriority }) {
  const [first, second] = trainingPriority === 'strength' ? [lifts, runs] : [runs, lifts];
  const pairs = Array.from({ length: Math.max(lifts.length, runs.length) }, (_, index) => [
    first[index],
    second[index],
  ]);
  return pairs.flat().filter(Boolean);
}

/** Returns the `{ day, minutes, allowsTwo }` of each available day. */
export function listAvailableDays(profile) {
  const doubleDays = listDoubleDays(profile);
  return [...profile.availableDays].sort().map((day) => ({
    day,
    minutes: getAvailableMinutes(profile, day),
    allowsTwo: doubleDays.includes(day),
  }));
}

/** Returns the minutes of `entry`: its day's, or its share of them beside another of `entries`. */
export function getEntryMinutes(entry, { entries, profile }) {
  const minutes = getAvailableMinutes(profile, entry.day);
  const isShared = entries.some(
    (other) => other !== entry && other.day === entry.day && other.focus !== 'hardActivity',
  );
  if (!isShared) return minutes;

  const runShare = minutes <= MAX_SHORT_DAY_MIN ? RUN_SHARE.shortDay : RUN_SHARE.otherDay;
  const runMinutes = Math.min(Math.floor(minutes * runShare), MAX_SHARED_RUN_MIN[profile.runLevel]);
  return isLift(entry) ? minutes - runMinutes : runMinutes;
}
