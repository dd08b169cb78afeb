import isDeepEqual from 'fast-deep-equal';
import {
  canOverrideWeek,
  createWeekOverride,
  describeWeekOverride,
} from '../../calendar/weekOverride.js';
import { compareProposedSessions } from '../../calendar/weekPreview.js';
import { getWeekProfile } from '../../planning/overrides.js';
import { overrideWeek } from '../../planning/planCommands.js';
import { readWeekPlan } from '../../planning/planRecords.js';
import {
  EQUIPMENT,
  MAX_MINUTES_PER_DAY,
  MIN_MINUTES_PER_DAY,
} from '../../profile/profileOptions.js';
import { getSessionTitle } from '../../sessions/sessionText.js';
import { resolveWeekId } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply } from '../replyText.js';
import { formatEquipment } from './swapProposal.js';

/** Returns what must stay the same for the preview of a week to hold. */
export function readWeekState(records, weekId) {
  const { week, sessions } = readWeekPlan(records, weekId);
  const schedule = sessions.map(({ date, focus, state }) => ({ date, focus, state }));
  return { override: week.override, schedule };
}

function createEntry({ records, today }, { weekId, override }) {
  const nextRecords = overrideWeek(records, { weekId, override, today });
  const { week, sessions: proposedSessions } = readWeekPlan(nextRecords, weekId);
  const { sessions } = readWeekPlan(records, weekId);
  const { entries, droppedSessions } = compareProposedSessions({
    sessions,
    proposedSessions,
    today,
  });
  return {
    weekId,
    firstDate: today > weekId ? today : weekId,
    summary: override ? describeWeekOverride(week) : 'Your usual week',
    preview: { entries, droppedTitles: droppedSessions.map(getSessionTitle) },
    before: readWeekState(records, weekId),
    after: readWeekState(nextRecords, weekId),
  };
}

/** `changes` replace answers of that week. `condition` is as in "with only dumbbells". */
function proposeWeek(context, intent, { changes, condition }) {
  const { records, today } = context;
  const week = records.week[resolveWeekId(intent.week, today)];
  const name = `${intent.week} week`;
  if (!week || !canOverrideWeek(week, today))
    return createReply(`Your plan has no open sessions ${name}, so nothing has changed.`);
  if (week.override?.isIll)
    return createReply(`You’ve marked ${name} as ill. Change that on the Calendar tab first.`);

  const minutes = Math.floor(intent.minutes);
  if (minutes > 0 && (minutes < MIN_MINUTES_PER_DAY || minutes > MAX_MINUTES_PER_DAY)) {
    return createReply(
      `I can plan a week with ${MIN_MINUTES_PER_DAY} to ${MAX_MINUTES_PER_DAY} minutes a day. Nothing has changed.`,
    );
  }
  const schedule = minutes > 0 ? { minutesPerDay: minutes, minutesByDay: {} } : {};
  const answers = { ...getWeekProfile(week), ...schedule, ...changes };
  const override = createWeekOverride(week, { answers });
  if (isDeepEqual(override, week.override))
    return createReply(`Good news: ${name} is already planned ${condition}.`);

  return createReply(`Here’s ${name} ${condition}. The week after returns to normal.`, {
    proposal: { overrideWeeks: [createEntry(context, { weekId: week.id, override })] },
  });
}

export function planAwayWeek(context, intent) {
  if (intent.week === UNSPECIFIED) {
    const suggestions = [
      { text: 'This week', intent: { ...intent, week: 'this' } },
      { text: 'Next week', intent: { ...intent, week: 'next' } },
    ];
    return createReply('Which week are you away?', { suggestions });
  }
  const equipment = EQUIPMENT.filter((item) => intent.equipment.includes(item));
  const condition = `with only ${formatEquipment(equipment) || 'your body weight'}`;
  return proposeWeek(context, intent, { changes: { equipment }, condition });
}

export function limitWeekMinutes(context, intent) {
  const condition = `with ${Math.floor(intent.minutes)} min a day`;
  return proposeWeek(context, intent, { changes: {}, condition });
}
