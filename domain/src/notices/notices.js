import { getPremiumState, hasPremium } from '../account/account.js';
import { formatLongDate } from '../dates/dateFormats.js';
import { countDaysBetween, getWeekStart } from '../dates/dates.js';
import { getDateInTimeZone } from '../dates/timeZones.js';
import { listRecoveryWarnings } from '../scheduling/recoveryWarnings.js';
import { listEffectiveSessions } from '../sessions/calendarStatus.js';
import { isSessionOpen, sortSessions } from '../sessions/sessions.js';

// A notice is `{ id, kind, title, message, date }`. Its `id` names one occasion, so dismissing this
// week's does not hide next week's. `date` is the day that it is about, or null.

const PREMIUM_ENDING_DAY_COUNT = 7;
const STREAK_GAP_PREFIX = 'streak-gap:';

export function getMealDayNoticeId(date) {
  return `meal-day:${date}`;
}

export function getStreakGapNoticeId(gap) {
  return `${STREAK_GAP_PREFIX}${gap.date}`;
}

/** A dismissal covers every gap up to its date, because a late log can move a gap to another day. */
export function isStreakGapDismissed(gap, noticesById) {
  const gapId = getStreakGapNoticeId(gap);
  return Object.keys(noticesById).some((id) => id.startsWith(STREAK_GAP_PREFIX) && id >= gapId);
}

// The check-in is due from the day of the last session, and submitting before it would skip it.
function describeDueCheckIn({ dueWeek, sessions, today }) {
  const hasSessionLeft = sessions.some(
    (session) => session.weekId === dueWeek.id && session.date === today && isSessionOpen(session),
  );
  return hasSessionLeft
    ? 'Train first, then say how the week went.'
    : 'Say how the week went, and the next one adapts.';
}

function listCheckInNotices({ dueWeek, account, now, sessions, today }) {
  if (!dueWeek || !hasPremium(account, now)) return [];
  return [
    {
      id: `check-in:${dueWeek.id}`,
      kind: 'checkIn',
      title: 'Your weekly check-in is due',
      message: describeDueCheckIn({ dueWeek, sessions, today }),
      date: dueWeek.startDate,
      weekId: dueWeek.id,
    },
  ];
}

/** A warning is a notice only while one of its sessions can still be moved. */
function listRecoveryNotices({ sessions, today }) {
  const effectiveSessions = listEffectiveSessions(sessions, today);
  return listRecoveryWarnings(effectiveSessions, getWeekStart(today)).flatMap((warning) => {
    const warnedSessions = sortSessions(
      sessions.filter((session) => warning.sessionIds.includes(session.id)),
    );
    const movableSession = warnedSessions.find(
      (session) => session.state === 'planned' && session.date >= today,
    );
    if (!movableSession) return [];

    const [firstSession] = warnedSessions;
    return {
      id: `recovery:${warning.rule}:${firstSession.date}:${firstSession.id}:${warnedSessions.at(-1).id}`,
      kind: 'recovery',
      title: warning.title,
      message: warning.message,
      date: movableSession.date,
    };
  });
}

function listPremiumEndingNotices({ account, now, today, timeZone }) {
  if (!hasPremium(account, now) || account.premiumWillRenew) return [];
  const expiresAt = new Date(account.premiumExpiresAt);
  const endDate = getDateInTimeZone(expiresAt, timeZone);
  if (countDaysBetween(today, endDate) > PREMIUM_ENDING_DAY_COUNT) return [];
  return [
    {
      id: `premium-ending:${expiresAt.getTime()}`,
      kind: 'premiumEnding',
      title: endDate === today ? 'Premium ends today' : 'Premium ends soon',
      message: `New weeks and menus stop on ${formatLongDate(endDate)}. Your history stays.`,
      date: endDate,
    },
  ];
}

/** Once the last planned week is past, Today's own card says that the plan is paused. */
function listPremiumEndedNotices({ account, now, sessions, today }) {
  if (getPremiumState(account, now) !== 'lapsed') return [];
  const startDate = getWeekStart(today);
  if (!sessions.some(({ weekId }) => weekId !== null && weekId >= startDate)) return [];
  return [
    {
      id: `premium-ended:${Date.parse(account.premiumExpiresAt)}`,
      kind: 'premiumEnded',
      title: 'Premium ended',
      message: 'You can finish the weeks you have. New weeks, menus and check-ins are paused.',
      date: null,
    },
  ];
}

function listRestTimerNotices({ sessions }) {
  if (!sessions.some((session) => session.kind === 'lift' && isSessionOpen(session))) return [];
  return [
    {
      id: 'rest-timer-tip',
      kind: 'restTimer',
      title: 'Rest your way',
      message: 'Tap −15 or +15 on the rest timer, and your plan remembers it.',
      date: null,
    },
  ];
}

// `maxCount` keeps notices from pushing a screen's own content out of view.
const PLACEMENTS = {
  today: {
    sources: [
      listCheckInNotices,
      listPremiumEndingNotices,
      listPremiumEndedNotices,
      listRecoveryNotices,
    ],
    maxCount: 2,
  },
  workout: { sources: [listRecoveryNotices, listRestTimerNotices], maxCount: 1 },
};

/**
 * Returns the notices of one `placement`, most urgent first. `state` holds `account`, `sessions`,
 * `now`, `today`, `timeZone`, and `dueWeek` if a check-in is due.
 */
export function listNotices({ placement, dismissalsById, ...state }) {
  const { sources, maxCount } = PLACEMENTS[placement];
  return sources
    .flatMap((listSourceNotices) => listSourceNotices(state))
    .filter((notice) => !(notice.id in dismissalsById))
    .slice(0, maxCount);
}
