import { createKey, createUpsert } from '@kilomile/domain';
import { decideWeekProposal } from '@kilomile/domain/src/serverRules.js';
import { loadPlan, savePlan } from '../plan/refreshPlan.js';
import { requireProfile } from '../profile/profiles.js';
import { loadRecords, saveChanges } from '../records/recordStorage.js';

/** Replans the week and stores the `decision`. `client` must be in a transaction, so that both or neither are saved. */
export async function saveWeekDecision(client, { user, messageId, decision, now }) {
  const profile = await requireProfile(client, user.id);
  const plan = await loadPlan(client, { user, profile, now });
  const { chatMessage } = await loadRecords(client, user.id, [createKey('chatMessage', messageId)]);

  const { message, records } = decideWeekProposal(
    { ...plan.records, chatMessage },
    { messageId, decision, today: plan.today },
  );
  await savePlan(client, { ...plan, records });
  await saveChanges(client, user.id, [createUpsert('chatMessage', message)]);
  return { decision };
}
