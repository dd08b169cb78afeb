import { listWeekStripDays, summarizeToday } from '../review/daySummary.js';
import { WEEKDAY_NAMES, formatRelativeDay, formatWeekday } from '../dates/dateFormats.js';
import { addDays, getWeekStart, listDates } from '../dates/dates.js';
import { formatCount } from '../numbers/numberText.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { applyRestPreferences } from '../sessions/rest.js';
import { listSessions } from '../sessions/sessionList.js';
import { getSessionTitle, summarizeSession } from '../sessions/sessionText.js';
import { ACTIVITY_RECORD_TYPES, listActiveDates } from '../streak/activeDates.js';
import { calculateStreak } from '../streak/streak.js';
import { getSessionIcon } from './sessionIcon.js';

// An entry is what the home-screen widget shows from the start of its `date`. It holds no null,
// which iOS cannot store, and no result or health data, because other Android apps can read it.

const TIMELINE_DAY_COUNT = 7;

/** The record types that `listWidgetEntries` reads. */
export const WIDGET_RECORD_TYPES = [
  ...ACTIVITY_RECORD_TYPES,
  'exercisePreference',
  'profile',
  'week',
];

export const EMPTY_WIDGET_ENTRY = {
  date: '2000-01-01',
  tone: 'rest',
  icon: 'plan',
  overline: 'Today',
  title: 'Open Kilomile',
  detail: 'See what’s planned',
  streakText: '',
  isDayActive: false,
  days: [],
};

function describeNextSession({ nextSession }, date) {
  if (!nextSession) return 'Recover well';
  return `${formatRelativeDay(nextSession.date, date)}: ${getSessionTitle(nextSession)}`;
}

function describeOpenSession({ mainSession, otherSessions }, records) {
  const doneCount = otherSessions.filter(({ state }) => state === 'done').length;
  const session = applyRestPreferences(mainSession, records.exercisePreference);
  return {
    tone: session.kind,
    icon: getSessionIcon(session),
    status: otherSessions.length > 0 && `${doneCount + 1} of ${otherSessions.length + 1}`,
    title: getSessionTitle(session),
    detail:
      session.state === 'inProgress'
        ? 'In progress'
        : summarizeSession(session, records.profile[PROFILE_ID]),
  };
}

function describeDay(summary, { records, date }) {
  const { mainSession, planStatus } = summary;
  if (mainSession && mainSession.state !== 'done') return describeOpenSession(summary, records);

  const detail = describeNextSession(summary, date);
  if (mainSession)
    return {
      tone: 'done',
      icon: 'done',
      status: 'Done',
      title: getSessionTitle(mainSession),
      detail,
    };
  if (planStatus === 'none' || planStatus === 'expired')
    return {
      tone: 'rest',
      icon: 'plan',
      title: 'Nothing planned',
      detail: 'Log a workout or a run',
    };
  return { tone: 'rest', icon: 'rest', title: 'Rest day', detail };
}

function getDayIcon({ sessions: [session], isRestDay }) {
  if (!session) return isRestDay ? 'rest' : 'none';
  return session.state === 'done' ? 'done' : getSessionIcon(session);
}

function listDayMarks({ records, sessions, date }) {
  const week = records.week[getWeekStart(date)];
  return listWeekStripDays({ week, sessions, today: date }).map((day, weekdayIndex) => {
    const icon = getDayIcon(day);
    return {
      letter: WEEKDAY_NAMES[weekdayIndex][0],
      icon,
      isToday: day.date === date,
      isDimmed: day.date < date && icon !== 'done',
    };
  });
}

/**
 * Returns one entry for each of the seven days from `today`, as they are if nothing more is logged,
 * and then an empty one. `checkpoint` is the streak's.
 */
export function listWidgetEntries({ records, today, checkpoint }) {
  const weeks = Object.values(records.week);
  const weekStart = getWeekStart(today);
  const sessions = listSessions(records).filter(({ date }) => date >= weekStart);
  const activeDates = listActiveDates(records, { fromDate: checkpoint.date, toDate: today });

  const entries = listDates(today, TIMELINE_DAY_COUNT).map((date) => {
    const summary = summarizeToday({ weeks, sessions, today: date });
    const { status, ...day } = describeDay(summary, { records, date });
    const streak = calculateStreak({ activeDates, today: date, checkpoint });
    return {
      ...day,
      date,
      overline: [formatWeekday(date), status].filter(Boolean).join(' · '),
      streakText: formatCount(streak.current, 'day'),
      isDayActive: streak.lastActiveDate === date,
      days: listDayMarks({ records, sessions, date }),
    };
  });
  return [...entries, { ...EMPTY_WIDGET_ENTRY, date: addDays(today, TIMELINE_DAY_COUNT) }];
}
