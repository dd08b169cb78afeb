import { findMaxBy } from '../collections/collections.js';
import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { formatCount } from '../numbers/numberText.js';
import { projectRecords } from '../planning/projection.js';
import { listReadinessProblemsInSteps } from '../planning/raceReadiness.js';
import { listWeeks } from '../planning/weekLifecycle.js';
import { toggleAvailableDay } from '../profile/answers.js';
import {
  MAX_MINUTES_PER_DAY,
  PROFILE_ID,
  RACE_DISTANCES,
  getAvailableMinutes,
} from '../profile/profileOptions.js';
import { MAX_TRAINING_DAY_COUNT } from '../scheduling/sessionCounts.js';
import { isLift, isTrainingRun } from '../sessions/sessionTypes.js';
import { getRaceName } from './roadmapText.js';

// A correction is `{ label, description, changes }`, where `changes` are profile fields.
// An athlete is `{ profile, template }`, with the entries of their usual week.

const EXTRA_DAY_MINUTES = 15;

function findLongDay({ profile, template }) {
  return (
    template.find(({ focus }) => focus === 'long')?.day ??
    findMaxBy([...profile.availableDays].reverse(), (day) => getAvailableMinutes(profile, day))
  );
}

function lengthenLongDay(athlete, minutes) {
  const day = findLongDay(athlete);
  return {
    label: `Make ${WEEKDAY_NAMES[day]} ${minutes} min`,
    description: `${minutes} minutes on ${WEEKDAY_NAMES[day]}s`,
    changes: { minutesByDay: { [day]: minutes } },
  };
}

function lengthenOtherRunDays(athlete) {
  const { profile, template } = athlete;
  const runs = template.filter(
    (entry) => isTrainingRun(entry) && entry.day !== findLongDay(athlete),
  );
  const addMinutes = (day) =>
    Math.min(MAX_MINUTES_PER_DAY, getAvailableMinutes(profile, day) + EXTRA_DAY_MINUTES);
  if (runs.length === 0) return null;
  return {
    label: `Add ${EXTRA_DAY_MINUTES} min to those days`,
    description: `${EXTRA_DAY_MINUTES} more minutes on your shorter running days`,
    changes: { minutesByDay: Object.fromEntries(runs.map(({ day }) => [day, addMinutes(day)])) },
  };
}

/** Puts the missing runs on days that are free, and the rest in place of lifts. */
function addRuns({ profile, template }, runsPerWeek) {
  const liftCount = template.filter(isLift).length;
  const dayCount = Math.min(profile.availableDays.length, MAX_TRAINING_DAY_COUNT);
  const liftsPerWeek = Math.min(liftCount, Math.max(dayCount, template.length) - runsPerWeek);
  const runs = `${formatCount(runsPerWeek, 'run')} a week`;
  const correction = { label: `Plan ${runs}`, changes: { runsPerWeek, liftsPerWeek } };
  if (liftsPerWeek === liftCount) return { ...correction, description: runs };
  if (liftsPerWeek < 1) return null;
  return { ...correction, description: `${formatCount(liftsPerWeek, 'lift')} and ${runs}` };
}

function addTrainingDay({ profile: { availableDays } }, runsPerWeek) {
  if (availableDays.length >= MAX_TRAINING_DAY_COUNT) return null;
  const day = WEEKDAY_NAMES.findLastIndex((_, index) => !availableDays.includes(index));
  return {
    label: `Train on ${WEEKDAY_NAMES[day]}s too`,
    description: `${WEEKDAY_NAMES[day]} as one more training day`,
    changes: { availableDays: toggleAvailableDay(availableDays, day), runsPerWeek },
  };
}

function combineCorrections(first, second) {
  const minutesByDay = { ...first.changes.minutesByDay, ...second.changes.minutesByDay };
  return {
    label: 'Make both changes',
    description: `${first.description}, and ${second.description}`,
    changes: { ...first.changes, ...second.changes, minutesByDay },
  };
}

function listShorterRaces({ distance, date }) {
  const distances = Object.keys(RACE_DISTANCES);
  return distances
    .slice(0, distances.indexOf(distance))
    .reverse()
    .map((shorterDistance) => ({
      label: `Switch to a ${getRaceName(shorterDistance)}`,
      description: `a ${getRaceName(shorterDistance)} on the same day`,
      changes: { raceGoal: { distance: shorterDistance, date, goalTimeSec: null } },
    }));
}

/** Returns the schedule's corrections, smallest first. A day that is too short is part of each. */
function listScheduleCorrections(athlete, problems) {
  const runsPerWeek =
    problems.find(({ kind }) => kind === 'runCount')?.minRunCount ??
    athlete.template.filter(isTrainingRun).length + 1;
  const weekCorrections = [
    lengthenOtherRunDays(athlete),
    addRuns(athlete, runsPerWeek),
    addTrainingDay(athlete, runsPerWeek),
  ].filter(Boolean);
  const neededMinutes = problems.find(({ kind }) => kind === 'minutes')?.neededMinutes;
  if (!neededMinutes) return weekCorrections;

  const longerDay = lengthenLongDay(athlete, neededMinutes);
  return [longerDay, ...weekCorrections.map((other) => combineCorrections(longerDay, other))];
}

// A correction names only the days that it lengthens, but the profile stores them all in one field.
function completeChanges({ minutesByDay, ...changes }, profile) {
  if (!minutesByDay) return changes;
  return { ...changes, minutesByDay: { ...profile.minutesByDay, ...minutesByDay } };
}

/**
 * Resolves to `{ label, message, changes }` for the smallest profile change whose projection has
 * none of the race's `problems` left, or to null if there is none.
 */
export async function findCourseCorrection(records, { problems, today, waitForIdle }) {
  if (problems.some(({ kind }) => kind === 'injury')) return null;

  const profile = records.profile[PROFILE_ID];
  const { template } = listWeeks(projectRecords(records, { today })).at(-1);
  const corrections = [
    ...listScheduleCorrections({ profile, template }, problems),
    ...listShorterRaces(profile.raceGoal),
  ];

  for (const { label, description, changes } of corrections) {
    const profileChanges = completeChanges(changes, profile);
    const remainingProblems = await listReadinessProblemsInSteps(records, {
      raceGoal: profileChanges.raceGoal ?? profile.raceGoal,
      profileChanges,
      today,
      waitForIdle,
    });
    if (remainingProblems.length === 0)
      return { label, message: `You’d be ready with ${description}.`, changes: profileChanges };
  }
  return null;
}
