import { sumBy } from '../../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../../dates/dates.js';
import { formatCount, formatNumber } from '../../numbers/numberText.js';
import { measureTraining } from '../../review/weekReview.js';
import { listSessions } from '../../sessions/sessionList.js';
import { getSessionStatus } from '../../sessions/calendarStatus.js';
import { isSessionOpen } from '../../sessions/sessions.js';
import { formatDistance } from '../../units/units.js';
import { listWeekSessions } from '../athleteContext.js';
import { createReply, formatBulletList, formatSeries, joinParagraphs } from '../replyText.js';
import { formatSessionName } from './sessionLookup.js';

function describeEffort(sessions) {
  const ratedSessions = sessions.filter(({ state, effort }) => state === 'done' && effort !== null);
  if (ratedSessions.length === 0) return null;
  const meanEffort = sumBy(ratedSessions, ({ effort }) => effort) / ratedSessions.length;
  return `${formatNumber(meanEffort, 1)} of 10 average effort`;
}

/** Returns null if the week of `date` has no planned sessions. */
function describeWeek(context, heading, date) {
  const { sessions, sets, distanceKm } = measureTraining(context.records, getWeekStart(date));
  if (sessions.planned === 0) return null;

  const formatKm = (km) => formatDistance(km, context.profile.distanceUnit);
  const lines = [
    `${sessions.actual} of ${formatCount(sessions.planned, 'session')}`,
    sets.planned > 0 && `${sets.actual} of ${formatCount(sets.planned, 'set')}`,
    distanceKm.planned > 0 && `${formatKm(distanceKm.actual)} of ${formatKm(distanceKm.planned)}`,
    describeEffort(listWeekSessions(context, date)),
  ];
  return formatBulletList(heading, lines.filter(Boolean));
}

function describeStanding(context) {
  const { records, today } = context;
  const sessions = listWeekSessions(context, today);
  const statusOptions = { today, sessions: listSessions(records) };
  const missedNames = sessions
    .filter((session) => ['skipped', 'missed'].includes(getSessionStatus(session, statusOptions)))
    .map((session) => formatSessionName(session, today));
  const remainingCount = sessions.filter(
    (session) => isSessionOpen(session) && session.date >= today,
  ).length;
  const standing =
    missedNames.length > 0 ? `You haven’t done ${formatSeries(missedNames)}` : 'You’re on plan';
  return remainingCount > 0
    ? `${standing}, with ${formatCount(remainingCount, 'session')} to go.`
    : `${standing}.`;
}

export function compareWithPlan(context) {
  const { today } = context;
  return createReply(
    joinParagraphs([
      describeStanding(context),
      describeWeek(context, 'This week so far', today),
      describeWeek(context, 'Last week', addDays(today, -DAYS_PER_WEEK)),
    ]),
  );
}
