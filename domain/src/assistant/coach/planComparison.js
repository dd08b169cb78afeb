import { sumBy } from '../../collections/collections.js';
import { DAYS_PER_WEEK, addDays } from '../../dates/dates.js';
import { formatCount, formatNumber } from '../../numbers/numberText.js';
import { getSessionTitle } from '../../training/sessionText.js';
import { isSessionOpen } from '../../training/sessions.js';
import { formatDistance } from '../../units/units.js';
import { listWeekSessions } from '../athleteContext.js';
import {
  createReply,
  formatBulletList,
  formatDayPossessive,
  formatSeries,
  joinParagraphs,
} from '../replyText.js';

function countPlannedSets(session) {
  return sumBy(session.exerciseSlots, (slot) => slot.sets);
}

/** A session marked done without set logs counts as done as prescribed. */
function countDoneSets(records, session) {
  const setLogs = Object.values(records.setLog).filter(({ sessionId }) => sessionId === session.id);
  return setLogs.length === 0 && session.state === 'done'
    ? countPlannedSets(session)
    : setLogs.length;
}

/** Returns null for a week without planned sessions. */
function describeWeek({ records, profile }, heading, sessions) {
  const plannedSessions = sessions.filter(({ weekId }) => weekId !== null);
  if (plannedSessions.length === 0) return null;

  const doneSessions = sessions.filter(({ state }) => state === 'done');
  const plannedSetCount = sumBy(plannedSessions, countPlannedSets);
  const doneSetCount = sumBy(sessions, (session) => countDoneSets(records, session));
  const plannedKm = sumBy(plannedSessions, ({ runTarget }) => runTarget?.distanceKm ?? 0);
  const doneKm = sumBy(
    doneSessions,
    ({ runTarget }) => runTarget?.actualKm ?? runTarget?.distanceKm ?? 0,
  );
  const ratedSessions = doneSessions.filter(({ effort }) => effort !== null);
  const meanEffort = sumBy(ratedSessions, ({ effort }) => effort) / ratedSessions.length;
  const { distanceUnit } = profile;

  const lines = [
    `${doneSessions.length} of ${formatCount(plannedSessions.length, 'session')}`,
    plannedSetCount > 0 && `${doneSetCount} of ${formatCount(plannedSetCount, 'set')}`,
    plannedKm > 0 &&
      `${formatDistance(doneKm, distanceUnit)} of ${formatDistance(plannedKm, distanceUnit)}`,
    ratedSessions.length > 0 && `Average effort ${formatNumber(meanEffort, 1)} out of 10`,
  ];
  return formatBulletList(heading, lines.filter(Boolean));
}

function describeStanding(sessions, today) {
  const missedNames = sessions
    .filter(({ state, date }) => state === 'skipped' || (state === 'planned' && date < today))
    .map(
      (session) =>
        `${formatDayPossessive(session.date, today)} ${getSessionTitle(session).toLowerCase()}`,
    );
  const remainingCount = sessions.filter(
    (session) => isSessionOpen(session) && session.date >= today,
  ).length;
  const standing =
    missedNames.length > 0 ? `You’re short of ${formatSeries(missedNames)}` : 'You’re on plan';
  return remainingCount > 0
    ? `${standing}, with ${formatCount(remainingCount, 'session')} to go.`
    : `${standing}.`;
}

export function compareWithPlan(context) {
  const { today } = context;
  const sessions = listWeekSessions(context, today);
  const previousSessions = listWeekSessions(context, addDays(today, -DAYS_PER_WEEK));
  return createReply(
    joinParagraphs([
      describeStanding(sessions, today),
      describeWeek(context, 'This week so far', sessions),
      describeWeek(context, 'Last week', previousSessions),
    ]),
  );
}
