import {
  AppError,
  chooseAnotherDish,
  chooseNewMenu,
  createUpserts,
  getDateInTimeZone,
  isMenuDate,
  resolveDayTargets,
} from '@kilomile/domain';
import { requireProfile } from '../profile/profiles.js';
import { saveChanges } from '../records/recordStorage.js';
import { loadMenuInputs } from './menuInputs.js';

async function loadMenuDay(client, { user, date, now }) {
  const today = getDateInTimeZone(now, user.timeZone);
  if (!isMenuDate(date, today)) {
    throw new AppError('menu_date_out_of_range', 'Menus are for today and the next two weeks.');
  }
  const profile = await requireProfile(client, user.id);
  const { targetsList, sessions, weeks, meals } = await loadMenuInputs(client, user.id, {
    startDate: date,
    endDate: date,
  });
  const targets = resolveDayTargets({ date, today, targetsList, sessions, weeks });
  return { date, targets, profile, meals };
}

async function saveMeals(client, userId, meals) {
  await saveChanges(client, userId, createUpserts({ meal: meals }));
  return { meals };
}

export async function replaceDish(client, { user, date, slot, now }) {
  const day = await loadMenuDay(client, { user, date, now });
  return saveMeals(client, user.id, [chooseAnotherDish({ ...day, slot })]);
}

export async function replaceDayMenu(client, { user, date, now }) {
  const day = await loadMenuDay(client, { user, date, now });
  return saveMeals(client, user.id, chooseNewMenu(day));
}
