import {
  DAYS_PER_WEEK,
  PROMPT_MESSAGE_COUNT,
  addDays,
  assignChanges,
  createUpserts,
  getDateInTimeZone,
} from '@kilomile/domain';
import { loadMenuInputs } from '../nutrition/menuInputs.js';
import { loadPlanRecords } from '../plan/loadPlanRecords.js';
import { requireProfile } from '../profile/profiles.js';
import { chatMessageRepository } from './chatMessageRepository.js';

/** Returns the athlete's `today` and the `records` that an assistant reads. Their number is bounded. */
export async function loadChatRecords(client, { userId, assistant, now }) {
  const profile = await requireProfile(client, userId);
  const today = getDateInTimeZone(now, profile.timeZone);
  const records = await loadPlanRecords(client, { userId, profile, today });
  const { targetsList, meals } = await loadMenuInputs(client, userId, {
    startDate: today,
    endDate: addDays(today, DAYS_PER_WEEK - 1),
  });

  const valuesByType = {
    targets: targetsList,
    meal: meals,

    chatMessage: await chatMessageRepository.listLatest(client, userId, {
      assistant,
      messageCount: PROMPT_MESSAGE_COUNT,
    }),
  };
  return { records: assignChanges(records, createUpserts(valuesByType)), today };
}
