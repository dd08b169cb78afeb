import {
  MEAL_SLOTS,
  PROFILE_DEFAULTS,
  PROFILE_ID,
  addDays,
  createMeal,
  createRecordSet,
  createTargetsRecord,
  createUpserts,
  listDates,
} from '@kilomile/domain';
import { TODAY, buildProfile } from './athletes.js';

/** Returns the `dayCount` days that end yesterday. */
export function listPastDates(dayCount) {
  return listDates(addDays(TODAY, -dayCount), dayCount);
}

/** A checked meal with a quarter of a day's nutrients. */
export function buildEatenMeal({ date, slot, kcal = 2760, proteinG = 144, carbsG = 400 }) {
  const items = [{ kcal: kcal / 4, proteinG: proteinG / 4, carbsG: carbsG / 4, fatG: 16 }];
  return { ...createMeal({ date, slot }), items, checked: true };
}

export function buildLoggedDay(date, nutrients) {
  return MEAL_SLOTS.map((slot) => buildEatenMeal({ date, slot, ...nutrients }));
}

/** Daily weigh-ins on a straight line that reaches 80 kg today. */
export function buildWeighIns(dayCount, weeklyChangeKg = 0) {
  return listPastDates(dayCount).map((date, index) => ({
    id: date,
    date,
    weightKg: 80 + ((index - dayCount) * weeklyChangeKg) / 7,
  }));
}

/** The records of an athlete with a formula of 2,759 kcal, who logged and weighed in every day. */
export function buildEnergyRecords({
  dayCount = 56,
  nutrients,
  weeklyChangeKg,
  profile: profileOverrides,
  ...valuesByType
} = {}) {
  const profile = { ...PROFILE_DEFAULTS, ...buildProfile(profileOverrides), id: PROFILE_ID };
  return createRecordSet(
    createUpserts({
      profile: [profile],
      targets: [createTargetsRecord(profile, TODAY)],
      meal: listPastDates(dayCount).flatMap((date) => buildLoggedDay(date, nutrients)),
      weighIn: buildWeighIns(dayCount, weeklyChangeKg),
      ...valuesByType,
    }),
  );
}

/** The `training` of a week of `runKm`, for a runner who began with `baselineKm`. */
export function buildTraining(runKm, baselineKm = 21) {
  const createLoad = (km) => ({ kcalPerKg: km / 7, runKm: km });
  return { load: createLoad(runKm), baseline: createLoad(baselineKm) };
}
