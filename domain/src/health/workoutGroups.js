import { sortBy } from '../collections/collections.js';
import { listRepeatedEvents, pairDuplicateEvents } from '../import/duplicateEvents.js';
import { listTrainingEvents } from '../import/trainingEvents.js';
import { createHealthLink, findCurrentRecord, mergeSourceRecords } from './healthLinks.js';

// A run without a distance, like one that was only marked done, matches any typed run of its day.
function createEvent(workout, link) {
  const isAssumed = workout.sport === 'run' && workout.distanceKm === null;
  return { ...workout, exerciseIds: [], isAssumed, link };
}

// Apple Health corrects a workout by deleting it and adding another, perhaps at another time.
function listLinkEvents(link) {
  const events = link.sourceRecords.map((workout) => createEvent(workout, link));
  return findCurrentRecord(link) ? events : [...events, { ...events[0], startedAt: null }];
}

function findWorkoutLink(workout, links) {
  const event = createEvent(workout, null);
  const events = links.flatMap(listLinkEvents);
  const sameEvent =
    events.find(({ id }) => id === workout.id) ?? pairDuplicateEvents([event], events).get(event);
  return sameEvent?.link;
}

/** Returns `links` with each of `workouts` beside its other copies, or else in a new link. */
export function addWorkouts(links, workouts) {
  const linksById = new Map(links.map((link) => [link.id, link]));
  // In one order on every phone, so that they agree on the id of a new link.
  for (const workout of sortBy(workouts, ({ id }) => id)) {
    const link =
      findWorkoutLink(workout, [...linksById.values()]) ??
      createHealthLink('workout', `health-${workout.id}`);
    linksById.set(link.id, mergeSourceRecords(link, [workout]));
  }
  return [...linksById.values()];
}

/** Returns the events that the athlete typed, recorded here or imported from a file. */
function listOwnEvents(records) {
  const listOwnLogs = (logsById) =>
    Object.values(logsById).filter(({ source, isAssumed }) => source !== 'health' && !isAssumed);
  return listTrainingEvents({
    sessions: Object.values(records.session),
    runLogs: listOwnLogs(records.runLog),
    activityLogs: listOwnLogs(records.activityLog),
  });
}

/**
 * Returns a Map from each of `links` that repeats another log to the id of that run log, or to
 * null if it repeats anything else. An own log accounts for the first of `links` that it matches.
 */
export function pairDuplicateLinks(links, records) {
  const events = links.map((link) => createEvent(findCurrentRecord(link), link));
  const ownEvents = listOwnEvents(records);
  // Sets that were typed afterwards do not overlap the watch's workout.
  const liftDates = ownEvents.filter(({ sport }) => sport === 'lift').map(({ date }) => date);
  const repeatedEvents = [
    ...events.filter(({ sport, date }) => sport === 'lift' && liftDates.includes(date)),
    // Two offline phones can each have linked their own copy.
    ...listRepeatedEvents(sortBy(events, ({ id }) => id).filter(({ link }) => link.logId !== null)),
  ];

  const logIdsByLink = new Map(repeatedEvents.map(({ link }) => [link, null]));
  for (const [{ link }, { type, id }] of pairDuplicateEvents(events, ownEvents))
    logIdsByLink.set(link, type === 'runLog' ? id : null);
  return logIdsByLink;
}
