import { groupBy, sortBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';

// trainingEvents.js defines an event.

const MIN_OVERLAP_FRACTION = 0.5;
const MIN_SHARED_EXERCISE_FRACTION = 0.5;
const DISTANCE_TOLERANCE = 0.1;
const DURATION_TOLERANCE = 0.2;

// Two devices can give one activity different names.
const GROUPS_BY_SPORT = { lift: 'gym', class: 'gym', other: 'gym', walk: 'foot', hike: 'foot' };

function getSportGroup({ sport }) {
  return GROUPS_BY_SPORT[sport] ?? sport;
}

/** True if both events are of one kind, and they overlap for half of the shorter one. */
function isSimultaneous(first, second) {
  if (!first.startedAt || !second.startedAt) return false;
  if (getSportGroup(first) !== getSportGroup(second)) return false;

  const offsetSec = (Date.parse(second.startedAt) - Date.parse(first.startedAt)) / 1000;
  const overlapSec =
    Math.min(first.durationSec, offsetSec + second.durationSec) - Math.max(0, offsetSec);
  return overlapSec >= MIN_OVERLAP_FRACTION * Math.min(first.durationSec, second.durationSec);
}

function isWithinTolerance(first, second, tolerance) {
  return Math.abs(first - second) <= tolerance * Math.max(first, second);
}

function hasSimilarExercises({ exerciseIds: firstIds }, { exerciseIds: secondIds }) {
  const sharedCount = firstIds.filter((exerciseId) => secondIds.includes(exerciseId)).length;
  return sharedCount > MIN_SHARED_EXERCISE_FRACTION * Math.max(firstIds.length, secondIds.length);
}

/** Compares events of which one may have been typed afterwards, without its real start time. */
function isSimilar(first, second) {
  if (first.date !== second.date || first.sport !== second.sport) return false;
  if (first.exerciseIds.length > 0 && second.exerciseIds.length > 0)
    return hasSimilarExercises(first, second);
  if (first.startedAt && second.startedAt) return false;
  if (first.sport === 'lift' || first.isAssumed || second.isAssumed) return true;
  return first.sport === 'run'
    ? isWithinTolerance(first.distanceKm, second.distanceKm, DISTANCE_TOLERANCE)
    : isWithinTolerance(first.durationSec, second.durationSec, DURATION_TOLERANCE);
}

function hasSameId(first, second) {
  return first.id === second.id;
}

/**
 * Returns a Map from each of `newEvents` that is already in `storedEvents` to its stored event.
 * A stored event accounts for one new event at most, so the second run of a day is never lost.
 */
export function pairDuplicateEvents(newEvents, storedEvents) {
  const storedEventsByDate = groupBy(storedEvents, (event) => event.date);
  // Two time zones can give one instant different dates.
  const listNearbyEvents = ({ date }) =>
    [0, -1, 1].flatMap((dayCount) => storedEventsByDate.get(addDays(date, dayCount)) ?? []);
  const candidatesByEvent = new Map(newEvents.map((event) => [event, listNearbyEvents(event)]));

  const storedByNewEvent = new Map();
  const pairedEvents = new Set();
  for (const isSameEvent of [hasSameId, isSimultaneous, isSimilar]) {
    for (const [event, candidates] of candidatesByEvent) {
      const match = candidates.find(
        (other) => !pairedEvents.has(other) && isSameEvent(event, other),
      );
      if (!match) continue;
      storedByNewEvent.set(event, match);
      pairedEvents.add(match);
      candidatesByEvent.delete(event);
    }
  }
  return storedByNewEvent;
}

/** Returns the shorter of any two simultaneous `events`, such as a run from a second watch. */
export function listRepeatedEvents(events) {
  const latestEventsByGroup = new Map();
  const repeatedEvents = [];
  for (const event of sortBy(events, ({ startedAt }) => startedAt ?? '')) {
    const latestEvent = latestEventsByGroup.get(getSportGroup(event));
    const copies =
      latestEvent && isSimultaneous(latestEvent, event) ? [latestEvent, event] : [event];
    const [longestCopy, ...otherCopies] = sortBy(copies, (copy) => -copy.durationSec);
    latestEventsByGroup.set(getSportGroup(event), longestCopy);
    repeatedEvents.push(...otherCopies);
  }
  return repeatedEvents;
}

/** This notice is dismissed once the athlete has said that the run `runLogId` repeats no other. */
export function getSeparateRunNoticeId(runLogId) {
  return `separate-run:${runLogId}`;
}
