import {
  REPLAYED_WEEK_COUNT,
  getDateInTimeZone,
  getWeekEnd,
  hasPremium,
  listPlanChanges,
  listWeeks,
  reconcilePlan,
  refreshTargets,
  replayPlan,
} from '@kilomile/domain';
import { updatePlanRefreshDate } from '../account/userRepository.js';
import { refreshMenus } from '../nutrition/refreshMenus.js';
import { findProfile } from '../profile/profileRepository.js';
import { saveChanges } from '../records/recordStorage.js';
import { loadPlanRecords } from './loadPlanRecords.js';

// Last week, which can await its check-in, the current one and its draft.
const OPEN_WEEK_COUNT = 3;

/** Returns the plan as `storedRecords`, and as `records` advanced to the athlete's `today`. */
export async function loadPlan(client, { user, profile, now }) {
  const today = getDateInTimeZone(now, profile.timeZone);
  const isPremium = hasPremium(user, now);
  // Every change that can reach an earlier week clears `planRefreshedOn`.
  const weekCount = user.planRefreshedOn ? OPEN_WEEK_COUNT : REPLAYED_WEEK_COUNT;
  const storedRecords = await loadPlanRecords(client, {
    userId: user.id,
    profile,
    today,
    weekCount,
  });
  const needsReplay =
    isPremium && user.planRefreshedOn !== today && listWeeks(storedRecords).length > 0;
  const records = needsReplay
    ? replayPlan(storedRecords, { today })
    : reconcilePlan(storedRecords, today);
  return { userId: user.id, profile, now, today, isPremium, storedRecords, records };
}

/** Stores the plan's `records` with the targets that follow, then brings the menus in line with them. */
export async function savePlan(
  client,
  { userId, profile, today, isPremium, storedRecords, records },
) {
  await saveChanges(client, userId, listPlanChanges(storedRecords, refreshTargets(records, today)));

  const latestWeek = listWeeks(records).at(-1);
  if (isPremium && latestWeek)
    await refreshMenus(client, {
      userId,
      profile,
      today,
      endDate: getWeekEnd(latestWeek.startDate),
    });
  await updatePlanRefreshDate(client, userId, today);
}

/** Advances the user's weeks to `now`. Nothing is generated without premium. */
export async function refreshPlan(client, { user, now }) {
  const profile = await findProfile(client, user.id);
  if (profile) await savePlan(client, await loadPlan(client, { user, profile, now }));
}
