import { ACTIVITY_TYPE_LABELS, listActivities } from '../../sessions/activities.js';
import { activityLogSchema, effortSchema } from '../../sessions/sessionSchemas.js';
import { resolvePastDate } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply, formatDayPossessive, joinParagraphs } from '../replyText.js';

const MINUTE_CHOICES = [30, 45, 60, 90];

export function listDatedActivities(records, dateRange) {
  const activityPlans = Object.values(records.activityPlan);
  const activityLogs = Object.values(records.activityLog);
  return listActivities({ activityPlans, activityLogs }, dateRange);
}

function askForMinutes(intent) {
  const suggestions = MINUTE_CHOICES.map((minutes) => ({
    text: `${minutes} min`,
    intent: { ...intent, minutes },
  }));
  return createReply('How many minutes did it take?', { suggestions });
}

export function logActivity({ records, today, now, requestId }, intent) {
  if (intent.activity === 'run')
    return createReply(
      'A run needs its distance too, so log it on the Run tab. Nothing has changed.',
    );
  const date = resolvePastDate(intent.day, today);
  if (date > today)
    return createReply(
      'I can log an activity once it’s done. To plan one, add it on the Calendar tab.',
    );

  const type = intent.activity === UNSPECIFIED ? 'other' : intent.activity;
  const namesakes = listDatedActivities(records, { fromDate: date, toDate: date }).filter(
    (activity) => activity.type === type,
  );
  const plannedActivity = namesakes.find(({ state }) => state === 'planned');
  const log = {
    id: plannedActivity?.id ?? `coach:${requestId}`,
    date,
    type,
    durationMin: Math.round(intent.minutes) || plannedActivity?.durationMin,
    effort: effortSchema.isValidSync(intent.effort)
      ? intent.effort
      : (plannedActivity?.effort ?? null),
    loggedAt: now.toISOString(),
  };
  if (!activityLogSchema.isValidSync(log)) return askForMinutes(intent);

  const label = ACTIVITY_TYPE_LABELS[type].toLowerCase();
  const text = joinParagraphs([
    `Here’s ${formatDayPossessive(date, today)} ${label}, ready to log.`,
    namesakes.some(({ state }) => state === 'done') &&
      `That day already has a logged ${label}, so this would be another one.`,
  ]);
  return createReply(text, {
    proposal: { logActivities: [{ activityLogId: log.id, before: null, after: log }] },
  });
}
