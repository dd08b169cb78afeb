import { PROFILE_ID, buildTrainingLog, sortBy } from '@kilomile/domain';
import { stringify } from 'csv-stringify/sync';
import { hashWithSecret } from '../auth/signIn.js';
import { deleteSignInCodes } from '../auth/signInCodeRepository.js';
import { listPurchases } from '../billing/purchaseRepository.js';
import { loadRecords } from '../records/recordStorage.js';
import { REPOSITORIES_BY_TYPE } from '../records/repositoriesByType.js';
import { deleteRateLimits, deleteUser, listRecordKeys } from './accountDataRepository.js';

async function loadAllRecords(client, userId, types) {
  return loadRecords(client, userId, await listRecordKeys(client, userId, types));
}

export async function exportAccount(client, { userId, now }) {
  const types = Object.keys(REPOSITORIES_BY_TYPE);
  const records = await loadAllRecords(client, userId, types);
  const listValues = (type) => sortBy(Object.values(records[type]), (value) => value.id);

  return {
    exportedAt: now.toISOString(),
    records: Object.fromEntries(types.map((type) => [type, listValues(type)])),
    storePurchases: await listPurchases(client, userId),
  };
}

export async function exportTrainingLog(client, userId) {
  const records = await loadAllRecords(client, userId, ['profile', 'session', 'setLog']);
  const { headersByField, rows } = buildTrainingLog({
    sessions: Object.values(records.session),
    setLogs: Object.values(records.setLog),
    units: records.profile[PROFILE_ID],
  });
  return stringify(rows, {
    header: true,
    columns: headersByField,
    // A spreadsheet runs a cell that starts with =, +, - or @, and may also split on ; or a tab.
    escape_formulas: true,
    quoted_match: /[;\t]/,
  });
}

export async function deleteAccount(client, { user, authSecret }) {
  const emailHash = hashWithSecret(authSecret, user.email);
  await deleteUser(client, user.id);
  await deleteSignInCodes(client, emailHash);
  await deleteRateLimits(client, [user.id, hashWithSecret(authSecret, user.id), emailHash]);
}
