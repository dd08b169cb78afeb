import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, countDaysBetween, getWeekStart } from '../dates/dates.js';
import { findBestPlacement, placeEntries } from '../scheduling/placement.js';
import { getEntryMinutes } from '../scheduling/sessionMix.js';
import { listActivities, listHardActivityEntries } from '../sessions/activities.js';
import { listEffectiveSessions } from '../sessions/calendarStatus.js';
import { isRace } from '../sessions/sessionTypes.js';
import {
  createSession,
  filterWeekSessions,
  isSessionMoved,
  isSessionStarted,
} from '../sessions/sessions.js';
import { getWeekProfile } from './overrides.js';
import { matchSessions } from './sessionMatching.js';
import { listRaceEntries, listTrainingDays } from './weekOutline.js';

// High enough that a session leaves its day in the layout only for a rule or a serious clash.
const MOVE_COST = 300;

// A missed or skipped race day must not stand in for the race on its new date.
function isOutdatedRace(week, session) {
  return (
    isRace(session) &&
    !isSessionStarted(session) &&
    session.plannedDate !== week.planInputs.raceGoal?.date
  );
}

/** Returns whether `session` keeps its day. A move holds unless the week's own days exclude it. */
function isSessionFixed(session, { week, today }) {
  if (session.state !== 'planned' || session.date < today) return true;
  const day = countDaysBetween(week.startDate, session.date);
  return (
    isSessionMoved(session) &&
    (week.override?.availableDays?.includes(day) ?? !week.override?.isIll)
  );
}

/** Returns the entries of the layout, each with its `order` and the `session` that it already has. */
function matchLayout(week, ownSessions, today) {
  const entries = week.layout.map((entry, order) => ({ ...entry, order }));
  const isOver = (session) => session.state !== 'planned' || session.date < today;
  const earlierSessions = matchSessions(entries, ownSessions.filter(isOver));
  const laterSessions = matchSessions(
    entries.filter(({ order }) => !earlierSessions.has(order)),
    ownSessions.filter((session) => !isOver(session)),
  );

  return entries.map((entry) => {
    const session = earlierSessions.get(entry.order) ?? laterSessions.get(entry.order);
    // The athlete's own list of exercises decides what a workout trains.
    if (session?.edits.slotIds)
      return { ...entry, session, focus: session.focus, hasFixedFocus: true };
    return { ...entry, session, hasFixedFocus: Boolean(entry.routineId) };
  });
}

function listFixedEntries(week, { sessions, activityLogs, today }) {
  const firstDate = addDays(week.startDate, -DAYS_PER_WEEK);
  const activities = listActivities(
    { activityPlans: week.planInputs.activityPlans, activityLogs },
    { fromDate: firstDate, toDate: addDays(week.startDate, DAYS_PER_WEEK) },
  );
  const entries = listEffectiveSessions(
    [...sessions, ...listHardActivityEntries(activities)],
    today,
  )
    .filter((entry) => entry.date >= firstDate && !isRace(entry))
    .map(({ focus, date }) => ({ focus, day: countDaysBetween(week.startDate, date) }));
  return [...entries, ...listRaceEntries(week)];
}

// While a day has the minutes for the whole long run, other sessions get easier to keep it there.
function restrictLongRun(entry, { days, fixedEntries }) {
  if (entry.focus !== 'long') return entry;
  const longDays = days.filter(({ minutes }) => minutes >= entry.minutes);
  const hasRoom = findBestPlacement({ entries: [entry], days: longDays, fixedEntries }) !== null;
  return hasRoom ? { ...entry, allowedDays: longDays.map(({ day }) => day) } : entry;
}

/** Gives a day to as many of `entries` as the days from `today` have room for. */
function placeOpenEntries(week, { entries, fixedSessions, activityLogs, today }) {
  if (week.override?.isIll) return [];
  const firstDay = countDaysBetween(
    week.startDate,
    today > week.firstDate ? today : week.firstDate,
  );
  const fixedEntries = listFixedEntries(week, { sessions: fixedSessions, activityLogs, today });

  // Where days run out, a session that the athlete has added takes the place of its own kind.
  const addedSessions = fixedSessions.filter(
    ({ weekId, date }) => weekId === null && getWeekStart(date) === week.id,
  );
  const coveredEntries = matchSessions(entries, listEffectiveSessions(addedSessions, today));
  const trainingEntries = sortBy(
    entries.filter((entry) => !isRace(entry)),
    ({ order }) => coveredEntries.has(order),
  );

  const days = listTrainingDays(week).filter(({ day }) => day >= firstDay);
  const placedEntries = placeEntries({
    entries: trainingEntries.map((entry) => ({
      ...restrictLongRun(entry, { days, fixedEntries }),
      preferredDays: [entry.day],
    })),
    days,
    fixedEntries,
    moveCost: MOVE_COST,
  });
  const dayContext = {
    entries: [...placedEntries, ...fixedEntries],
    profile: getWeekProfile(week),
  };
  return [
    ...entries.filter((entry) => isRace(entry) && entry.day >= firstDay),
    ...placedEntries.map((entry) => ({
      ...entry,
      minutes: Math.min(entry.minutes, getEntryMinutes(entry, dayContext)),
    })),
  ];
}

/**
 * Places the layout of `week` from `today` on, around what is started, skipped, missed, moved or
 * added by hand among `sessions`. Returns the week's dated `sessions`, and the `week` with a
 * `placement` (`{ sessionId, focus, minutes }`, or null if it has no room) in each layout entry.
 */
export function scheduleSessions(week, { sessions, activityLogs, today }) {
  const ownSessions = filterWeekSessions(sessions, week.id).filter(
    (session) => !isOutdatedRace(week, session),
  );
  const ownFixedSessions = ownSessions.filter((session) =>
    isSessionFixed(session, { week, today }),
  );
  const otherSessions = sessions.filter(
    (session) =>
      session.weekId !== week.id && (!(session.weekId > week.id) || isSessionStarted(session)),
  );
  const entries = matchLayout(week, ownSessions, today);
  const fixedEntries = entries.filter(({ session }) => ownFixedSessions.includes(session));
  const placedEntries = placeOpenEntries(week, {
    entries: entries.filter((entry) => !fixedEntries.includes(entry)),
    fixedSessions: [...otherSessions, ...ownFixedSessions],
    activityLogs,
    today,
  });

  let { nextSessionIndex } = week;
  const datedEntries = sortBy(placedEntries, ({ order }) => order).map((entry) => {
    const date = addDays(week.startDate, entry.day);
    const session =
      entry.session ??
      createSession({
        id: `${week.id}/${nextSessionIndex++}`,
        weekId: week.id,
        date,
        focus: entry.focus,
      });
    return { ...entry, session: { ...session, date, plannedDate: date } };
  });

  const layout = week.layout.map((layoutEntry, order) => {
    const entry = [...fixedEntries, ...datedEntries].find((candidate) => candidate.order === order);
    const placement = entry
      ? { sessionId: entry.session.id, focus: entry.focus, minutes: entry.minutes }
      : null;
    return { ...layoutEntry, placement };
  });
  return {
    week: { ...week, layout, nextSessionIndex },
    sessions: [...ownFixedSessions, ...datedEntries.map((entry) => entry.session)],
  };
}
