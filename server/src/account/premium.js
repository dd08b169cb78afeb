import { ACCOUNT_ID, hasPremium } from '@kilomile/domain';
import { runCombinedQueries } from '../database/combinedQueries.js';
import { HttpError } from '../http/errors.js';
import { createRevisionQueries } from '../records/revisionRepository.js';
import { updatePremium } from './userRepository.js';

/** A Fastify hook for signed-in routes. */
export async function requirePremium(request) {
  if (!hasPremium(request.user, request.server.clock.getNow())) {
    throw new HttpError(402, 'premium_required', 'This needs Kilomile Premium.');
  }
}

/** Makes every phone download the account record again. */
export function publishAccount(client, userId) {
  const queriesByName = createRevisionQueries([{ type: 'account', id: ACCOUNT_ID }]);
  return runCombinedQueries(client, { userId, queriesByName });
}

export async function savePremiumStatus(client, userId, status) {
  await updatePremium(client, userId, status);
  await publishAccount(client, userId);
}
