import { listMoveOptions } from '../../calendar/moveOptions.js';
import { formatWeekday } from '../../dates/dateFormats.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../../dates/dates.js';
import { findLatestZones } from '../../planning/planRecords.js';
import {
  applyAdjustment,
  createAdjustment,
  fitAdjustmentToRests,
} from '../../planning/sessionAdjustment.js';
import { MAX_MINUTES_PER_DAY } from '../../profile/profileOptions.js';
import { listHardActivityEntries } from '../../sessions/activities.js';
import { applyRestPreferences } from '../../sessions/rest.js';
import { estimateSessionMinutes } from '../../sessions/sessionDuration.js';
import { listSessions } from '../../sessions/sessionList.js';
import { isRace } from '../../sessions/sessionTypes.js';
import { resolveDate } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply, joinParagraphs } from '../replyText.js';
import { listDatedActivities } from './activityLogging.js';
import { formatSessionName, listActions, resolveSession } from './sessionLookup.js';
import { limitWeekMinutes } from './weekChanges.js';

function listOptions({ records, profile, today }, session, { exchangesDays }) {
  const activities = listDatedActivities(records, {
    fromDate: addDays(today, -DAYS_PER_WEEK),
    toDate: addDays(today, 2 * DAYS_PER_WEEK),
  });
  const sessions = [...listSessions(records), ...listHardActivityEntries(activities)];
  const week = records.week[getWeekStart(session.date)];
  return listMoveOptions({ session, sessions, week, profile, today, exchangesDays });
}

function createEntry(before, after) {
  return { sessionId: before.id, before, after };
}

/** Offers the days that break no rule, or every day if each of them breaks one. */
function askWhichDay(text, intent, options) {
  const fineOptions = options.filter(({ status }) => status === 'fine');
  const suggestions = (fineOptions.length > 0 ? fineOptions : options)
    .map(({ date }) => formatWeekday(date))
    .map((toDay) => ({ text: toDay, intent: { ...intent, toDay } }));
  return createReply(text, { suggestions });
}

function proposeMove({ today }, intent, { session, option }) {
  const { date, exchangedSession, title, message } = option;
  const text = joinParagraphs([
    `Here’s ${formatSessionName(session, today)} on ${formatWeekday(date)}.`,
    exchangedSession && `It swaps days with ${formatSessionName(exchangedSession, today)}.`,
  ]);
  const move = {
    ...createEntry(session, { ...session, date }),
    warning: message && `${title}. ${message}`,
  };
  if (!exchangedSession) return createReply(text, { proposal: { moveSessions: [move] } });

  const returnMove = createEntry(exchangedSession, { ...exchangedSession, date: session.date });
  return createReply(text, {
    proposal: { moveSessions: [move, returnMove] },
    suggestions: [
      { text: `Do both on ${formatWeekday(date)}`, intent: { ...intent, exchangesDays: false } },
    ],
  });
}

export function moveSession(context, requestedIntent) {
  const { session, reply } = resolveSession(context, requestedIntent);
  if (reply) return reply;
  const { today } = context;
  const intent = { exchangesDays: true, ...requestedIntent, sessionId: session.id };
  const name = formatSessionName(session, today);

  if (isRace(session))
    return createReply('A race keeps its day. You can change its date in Profile.');
  const options = listOptions(context, session, intent);
  if (options.length === 0)
    return createReply(`No day of its week is left for ${name}, so nothing has changed.`);
  if (intent.toDay === UNSPECIFIED)
    return askWhichDay(`Which day shall I move ${name} to?`, intent, options);

  const isRequested = (date) =>
    date === resolveDate(intent.toDay, today) || formatWeekday(date) === intent.toDay;
  const option = options.find(({ date }) => isRequested(date));
  if (option) return proposeMove(context, intent, { session, option });
  const text = `I can move ${name} only to another day that is left in its own week. Nothing has changed.`;
  return askWhichDay(text, intent, options);
}

export function skipSession(context, intent) {
  const { session, reply } = resolveSession(context, intent);
  if (reply) return reply;

  const moveSuggestion = {
    text: 'Move it instead',
    intent: { type: 'moveSession', sessionId: session.id },
  };
  return createReply(`Here’s your week without ${formatSessionName(session, context.today)}.`, {
    proposal: { skipSessions: [createEntry(session, { ...session, state: 'skipped' })] },
    suggestions: listActions(context, session).includes('move') ? [moveSuggestion] : [],
  });
}

function refuseAdjustment({ today }, session) {
  const name = formatSessionName(session, today);
  if (session.date >= today) return createReply(`I can’t shorten ${name}. Nothing has changed.`);
  const intent = { type: 'moveSession', sessionId: session.id, toDay: 'today' };
  return createReply(`Move ${name} to a day to come first, and I can shorten it.`, {
    suggestions: [{ text: 'Move it to today', intent }],
  });
}

function estimateMinutes({ records }, session) {
  return estimateSessionMinutes(applyRestPreferences(session, records.exercisePreference));
}

/** Returns null if no adjustment fits. */
function fitSession(context, session, minutes) {
  const { thresholdPaceSecPerKm } = findLatestZones(context.records, context.today);
  const adjustment = createAdjustment(session, { maxMinutes: minutes }, thresholdPaceSecPerKm);
  const adjustedSession = applyAdjustment(
    session,
    fitAdjustmentToRests(session, adjustment, context.records.exercisePreference),
  );
  return estimateMinutes(context, adjustedSession) <= minutes ? adjustedSession : null;
}

export function limitMinutes(context, intent) {
  if (intent.minutes <= 0) return createReply('How many minutes do you have?');
  const namesSession = intent.day !== UNSPECIFIED || intent.sessionType !== UNSPECIFIED;
  if (intent.week !== UNSPECIFIED && !namesSession) return limitWeekMinutes(context, intent);
  const { session, reply } = resolveSession(context, intent);
  if (reply) return reply;
  if (!listActions(context, session).includes('adjust')) return refuseAdjustment(context, session);

  const name = formatSessionName(session, context.today);
  const plannedMinutes = estimateMinutes(context, session);
  if (plannedMinutes <= intent.minutes)
    return createReply(`Good news: ${name} takes about ${plannedMinutes} min, so it already fits.`);

  const maxMinutes = Math.min(Math.floor(intent.minutes), MAX_MINUTES_PER_DAY);
  const adjustedSession = fitSession(context, session, maxMinutes);
  if (!adjustedSession) {
    return createReply(`I can’t fit ${name} into ${maxMinutes} min. Nothing has changed.`, {
      suggestions: [
        { text: 'Move it', intent: { type: 'moveSession', sessionId: session.id } },
        { text: 'Skip it', intent: { type: 'skipSession', sessionId: session.id } },
      ],
    });
  }
  return createReply(`Here’s ${name} within ${maxMinutes} min. It still counts.`, {
    proposal: { adjustSessions: [createEntry(session, adjustedSession)] },
  });
}
