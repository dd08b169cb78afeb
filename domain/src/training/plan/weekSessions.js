import isDeepEqual from 'fast-deep-equal';
import { DAYS_PER_WEEK, addDays, countDaysBetween } from '../../dates/dates.js';
import { prescribeLifts } from '../lifting/liftVolume.js';
import { placeOnRemainingDays } from '../scheduling/remainingDays.js';
import { createWeekLayout, getRaceDay, listTrainingDays } from '../scheduling/weekLayout.js';
import { createSession, filterWeekSessions, isSessionStarted, sortSessions } from '../sessions.js';
import { listReplanChanges } from './adjustments.js';
import { findBaseSlots, recordKeptSessions } from './keptSessions.js';
import { limitEntries, listScheduledEntries } from './partialWeek.js';
import { getExerciseLimits } from './planInputs.js';
import { matchSessions } from './sessionMatching.js';
import { prescribeWeek, summarizePrescription } from './weekPrescription.js';
import { applyWorkoutEdits } from './workoutEdits.js';

function getDay(week, date) {
  return countDaysBetween(week.startDate, date);
}

// A move holds unless this week's own list of days excludes it.
function isPinnedByMove(week, session) {
  if (!session || session.date === session.plannedDate) return false;
  return week.override?.availableDays?.includes(getDay(week, session.date)) ?? true;
}

// A missed or skipped race day must not stand in for the race on its new date.
function isOutdatedRace(week, session) {
  return (
    session.focus === 'race' &&
    !isSessionStarted(session) &&
    session.plannedDate !== week.planInputs.raceGoal?.date
  );
}

/** Gives a day to as many of `entries` as the days from `fromDate` have room for. */
function placeOpenEntries(week, { entries, sessionsByOrder, fixedSessions, fromDate }) {
  const firstDay = getDay(week, fromDate);
  const races = entries.filter(({ focus, day }) => focus === 'race' && day >= firstDay);
  const trainingEntries = entries.filter(({ focus }) => focus !== 'race');
  const isPinned = ({ order }) => isPinnedByMove(week, sessionsByOrder.get(order));
  const pinnedEntries = trainingEntries
    .filter(isPinned)
    .map((entry) => ({ ...entry, day: getDay(week, sessionsByOrder.get(entry.order).date) }));

  const raceDay = getRaceDay(week);
  const fixedEntries = [
    ...fixedSessions
      .filter(({ state, focus }) => state !== 'skipped' && focus !== 'race')
      .map(({ focus, date }) => ({ focus, day: getDay(week, date) })),
    ...pinnedEntries,
    ...(raceDay === null ? [] : [{ focus: 'race', day: raceDay }]),
  ];
  const busyDays = new Set(
    fixedEntries.map(({ day }) => day).filter((day) => day >= 0 && day < DAYS_PER_WEEK),
  );
  const days = listTrainingDays(week).filter((day) => day >= firstDay && !busyDays.has(day));
  const entryCount = Math.min(days.length, Math.max(0, DAYS_PER_WEEK - 1 - busyDays.size));
  const unpinnedEntries = trainingEntries.filter((entry) => !isPinned(entry));
  const freeEntries = limitEntries(unpinnedEntries, {
    maxCount: entryCount,
    existingEntries: [...filterWeekSessions(fixedSessions, week.id), ...pinnedEntries, ...races],
  });

  return [
    ...races,
    ...pinnedEntries,
    ...placeOnRemainingDays({ entries: freeEntries, days, fixedEntries }),
  ];
}

function renewSession(week, session, { previousSession, baseSlots }) {
  const { date, plannedDate } =
    isPinnedByMove(week, previousSession) && session.focus !== 'race' ? previousSession : session;
  const exerciseSlots = applyWorkoutEdits(session.exerciseSlots, {
    baseSlots,
    currentSlots: previousSession.exerciseSlots,
    limits: getExerciseLimits(week.planInputs, week),
  });
  return { ...session, date, plannedDate, exerciseSlots, note: previousSession.note };
}

/** Stores `placedLayout`, and lists what its other days or easier sessions changed. */
function recordLayout(week, { layout, placedLayout }) {
  const adjustments = week.adjustments.filter(({ reason }) => reason !== 'placement');
  if (isDeepEqual(layout, placedLayout)) return { ...week, layout, adjustments };

  const changes = listReplanChanges(
    summarizePrescription(week, layout),
    summarizePrescription(week, placedLayout),
    'placement',
  );
  return { ...week, layout: placedLayout, adjustments: [...adjustments, ...changes] };
}

/**
 * Returns `{ week, sessions }` with the week's sessions planned from `today` on. Among the existing
 * `sessions` (which should include the week before), those that are past, started or skipped stay
 * as they are; the others get the new prescription and keep their id, move, edits and note.
 * `storedWeek` is the version of `week` that they were planned from.
 */
export function planWeekSessions(week, { storedWeek, sessions = [], today = week.firstDate } = {}) {
  const fromDate = today > week.firstDate ? today : week.firstDate;
  const isReplaceable = (session) =>
    isOutdatedRace(week, session) ||
    (session.state === 'planned' && (session.date >= today || today <= week.startDate));
  const ownSessions = sessions.filter((session) => session.weekId === week.id);
  const keptSessions = ownSessions.filter((session) => !isReplaceable(session));
  const earlierSessions = sessions.filter(
    (session) => session.weekId !== null && session.weekId < week.id,
  );

  const layout = createWeekLayout(week);
  const scheduledEntries = listScheduledEntries(week, layout);
  const keptSessionsByOrder = matchSessions(scheduledEntries, keptSessions);
  const openEntries = scheduledEntries.filter(({ order }) => !keptSessionsByOrder.has(order));
  const sessionsByOrder = matchSessions(openEntries, ownSessions.filter(isReplaceable));
  const placedEntries = placeOpenEntries(week, {
    entries: openEntries,
    sessionsByOrder,
    fixedSessions: [...earlierSessions, ...keptSessions],
    fromDate,
  });

  // Volume is shared over the whole layout, so the open sessions get only their own part of it.
  const findPlacedEntry = (entry) => placedEntries.find(({ order }) => order === entry.order);
  const placedLayout = layout.map((entry) => findPlacedEntry(entry) ?? entry);
  const prescriptions = prescribeWeek(week, placedLayout).filter(findPlacedEntry);

  const baseLifts = storedWeek ? prescribeLifts(storedWeek, storedWeek.layout) : [];
  let { nextSessionIndex } = week;
  const plannedSessions = prescriptions.map(({ day, ...prescription }) => {
    const previousSession = sessionsByOrder.get(prescription.order);
    const id = previousSession?.id ?? `${week.id}/${nextSessionIndex++}`;
    const session = createSession({
      ...prescription,
      id,
      weekId: week.id,
      date: addDays(week.startDate, day),
    });
    if (!previousSession) return session;
    const baseSlots = findBaseSlots(baseLifts, previousSession);
    return renewSession(week, session, { previousSession, baseSlots });
  });
  const plannedWeek = { ...recordLayout(week, { layout, placedLayout }), nextSessionIndex };
  return {
    week: recordKeptSessions(plannedWeek, { keptSessionsByOrder, baseLifts }),
    sessions: sortSessions([...keptSessions, ...plannedSessions]),
  };
}
