import {
  DAYS_PER_WEEK,
  MODEL_CONSENT_NOTICE_ID,
  addDays,
  assignChanges,
  createUpserts,
  getDateInTimeZone,
} from '@kilomile/domain';
import { PROMPT_MESSAGE_COUNT } from '@kilomile/domain/src/serverRules.js';
import { customFoodRepository } from '../nutrition/customFoodRepository.js';
import { customRecipeRepository } from '../nutrition/customRecipeRepository.js';
import { loadMenuMeals } from '../nutrition/menuInputs.js';
import { loadPlanRecords } from '../plan/loadPlanRecords.js';
import { requireProfile } from '../profile/profiles.js';
import { noticeRepository } from '../streak/noticeRepository.js';
import { chatMessageRepository } from './chatMessageRepository.js';

/** Returns the athlete's `today` and the `records` that an assistant reads. Their number is bounded. */
export async function loadChatRecords(client, { userId, assistant, now }) {
  const profile = await requireProfile(client, userId);
  const today = getDateInTimeZone(now, profile.timeZone);
  const records = await loadPlanRecords(client, { userId, profile, today });
  const meals = await loadMenuMeals(client, userId, {
    startDate: addDays(today, 1 - DAYS_PER_WEEK),
    endDate: addDays(today, DAYS_PER_WEEK - 1),
  });

  const valuesByType = {
    meal: meals,
    customFood: await customFoodRepository.listAll(client, userId),
    customRecipe: await customRecipeRepository.listAll(client, userId),
    notice: await noticeRepository.findByIds(client, userId, [MODEL_CONSENT_NOTICE_ID]),
    chatMessage: await chatMessageRepository.listLatest(client, userId, {
      assistant,
      messageCount: PROMPT_MESSAGE_COUNT,
    }),
  };
  return { records: assignChanges(records, createUpserts(valuesByType)), today };
}
