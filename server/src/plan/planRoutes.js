import { checkInSchema, weekOverrideRequestSchema } from '@kilomile/domain';
import { requirePremium } from '../account/premium.js';
import { withUserTransaction } from '../database/transactions.js';
import { requireProfile } from '../profile/profiles.js';
import {
  generatePlan,
  previewWeekOverride,
  restartPlanLighter,
  saveWeekOverride,
  submitCheckIn,
} from './planActions.js';
import { loadPlan } from './refreshPlan.js';

export function registerPlanRoutes(server, { pool, clock }) {
  function addPlanRoute(url, runAction, schema) {
    server.post(url, { schema, preValidation: requirePremium }, (request) =>
      withUserTransaction(pool, request.user.id, async (client, user) => {
        const profile = await requireProfile(client, user.id);
        const plan = await loadPlan(client, { user, profile, now: clock.getNow() });
        return runAction(client, plan, request.body);
      }),
    );
  }

  addPlanRoute('/plan/generate', generatePlan);
  addPlanRoute('/plan/restart', restartPlanLighter);
  addPlanRoute('/plan/override/preview', previewWeekOverride, { body: weekOverrideRequestSchema });
  addPlanRoute('/plan/override', saveWeekOverride, { body: weekOverrideRequestSchema });
  addPlanRoute('/checkin', submitCheckIn, { body: checkInSchema });
}
