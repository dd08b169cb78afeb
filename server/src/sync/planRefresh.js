import { getDateInTimeZone } from '@kilomile/domain';
import { E_TIMEOUT, Mutex, withTimeout } from 'async-mutex';
import { updatePlanRefreshDate } from '../account/userRepository.js';
import { withUserTransaction } from '../database/transactions.js';
import { logError } from '../http/errors.js';
import { refreshPlan } from '../plan/refreshPlan.js';

const MAX_WAIT_MS = 4000;

// Planning occupies the event loop. One refresh at a time in a process leaves the other
// connections, and the gaps between its queries, to logging.
const planningMutex = new Mutex();

export function isPlanDue(user, now) {
  const hasProfile = user.timeZone !== null;
  return hasProfile && user.planRefreshedOn !== getDateInTimeZone(now, user.timeZone);
}

export function markPlanDue(client, userId) {
  return updatePlanRefreshDate(client, userId, null);
}

/**
 * Refreshes a due plan in a transaction of its own, and returns whether the plan is up to date. It
 * stays due if the planner fails, or if its turn does not come: at once, or with `canWait` soon.
 */
export async function refreshDuePlan({ pool, clock }, request, { canWait }) {
  try {
    await withTimeout(planningMutex, canWait ? MAX_WAIT_MS : 0).runExclusive(() =>
      withUserTransaction(pool, request.user.id, async (client, user) => {
        const now = clock.getNow();
        if (isPlanDue(user, now)) await refreshPlan(client, { user, now });
      }),
    );
    return true;
  } catch (error) {
    if (error !== E_TIMEOUT) logError(request.log, error, 'plan refresh failed');
    return false;
  }
}
