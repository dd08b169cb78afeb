import { AppError, createUpserts, getDateInTimeZone, isMenuDate } from '@kilomile/domain';
import { requireProfile } from '../profile/profiles.js';
import { saveChanges } from '../records/recordStorage.js';
import { loadMenuInputs } from './menuInputs.js';

/** Saves the meals that the domain function `chooseMeals` returns for the request's `body`. */
export async function replaceMeals(client, { user, body, now, chooseMeals }) {
  const today = getDateInTimeZone(now, user.timeZone);
  if (!isMenuDate(body.date, today)) {
    throw new AppError('menu_date_out_of_range', 'Menus are for today and the next two weeks.');
  }
  const profile = await requireProfile(client, user.id);
  const inputs = await loadMenuInputs(client, user.id, {
    startDate: body.date,
    endDate: body.date,
  });
  const meals = chooseMeals({ ...body, ...inputs, profile, today });
  await saveChanges(client, user.id, createUpserts({ meal: meals }));
  return { meals };
}
