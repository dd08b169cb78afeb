import { createUpserts, planMenus } from '@kilomile/domain';
import { saveChanges } from '../records/recordStorage.js';
import { loadMenuInputs } from './menuInputs.js';

/** Creates the missing meals from `today` to `endDate`, and replans the outdated open ones. */
export async function refreshMenus(client, { userId, profile, today, endDate }) {
  const dateRange = { startDate: today, endDate };
  const inputs = await loadMenuInputs(client, userId, dateRange);
  const meals = planMenus({ ...inputs, ...dateRange, profile });
  await saveChanges(client, userId, createUpserts({ meal: meals }));
}
