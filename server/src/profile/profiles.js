import { assignChanges, calculateOperationChanges, getDateInTimeZone, listReadKeys } from '@kilomile/domain';
import { HttpError } from '../http/errors.js';
import { loadLatestRecords, loadRecords, saveChanges } from '../records/recordStorage.js';
import { findProfile } from './profileRepository.js';

export async function requireProfile(client, userId) {
  const profile = await findProfile(client, userId);
  if (!profile) throw new HttpError(404, 'profile_missing', 'Finish the intake first.');
  return profile;
}

export async function updateProfile(client, { user, changes, now }) {
  const date = getDateInTimeZone(now, changes.timeZone ?? user.timeZone);
  const operation = { op: 'updateProfile', payload: { date, changes } };
  const keys = listReadKeys(operation);
  const records = await loadRecords(client, user.id, keys);
  assignChanges(records, await loadLatestRecords(client, user.id, { keys, now }));
  await saveChanges(client, user.id, calculateOperationChanges(operation, records));
}
