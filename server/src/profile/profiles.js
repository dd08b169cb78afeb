import { createHash } from 'node:crypto';
import {
  PROFILE_ID,
  assignChanges,
  calculateOperationChanges,
  getDateInTimeZone,
  listReadKeys,
} from '@kilomile/domain';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { HttpError } from '../http/errors.js';
import { loadLatestRecords, loadRecords, saveChanges } from '../records/recordStorage.js';
import { hasAppliedId, insertAppliedId } from '../sync/appliedOperationRepository.js';
import { findProfile } from './profileRepository.js';

const DIET_FIELDS = ['dietPreset', 'ownExclusions', 'dietExclusions'];
// Each resets the run zones, which follow the logged runs.
const ZONE_FIELDS = ['fiveKSeconds', 'runLevel'];

export async function requireProfile(client, userId) {
  const profile = await findProfile(client, userId);
  if (!profile) throw new HttpError(404, 'profile_missing', 'Finish the intake first.');
  return profile;
}

/**
 * Identifies a `body` whose result was the diet of `profile`. Its diet fields are not idempotent: on
 * a repeat only an outdated `dietExclusions` differs from the stored diet, and would replace it.
 */
function getDietChangeId(body, profile) {
  const json = JSON.stringify([pick(body, DIET_FIELDS), pick(profile, DIET_FIELDS)]);
  return `diet:${createHash('sha256').update(json).digest('hex')}`;
}

async function omitAppliedFields(client, userId, { body, profile }) {
  if (!profile) return body;
  const isDietApplied = await hasAppliedId(client, userId, getDietChangeId(body, profile));
  return omit(body, [
    ...(isDietApplied ? DIET_FIELDS : []),
    ...ZONE_FIELDS.filter((field) => body[field] === profile[field]),
  ]);
}

/** Applies the profile fields in `body`. Safe to repeat. */
export async function updateProfile(client, { user, body, now }) {
  const date = getDateInTimeZone(now, body.timeZone ?? user.timeZone);
  const createOperation = (changes) => ({ op: 'updateProfile', payload: { date, changes } });
  const keys = listReadKeys(createOperation(body));
  const records = await loadRecords(client, user.id, keys);
  assignChanges(records, await loadLatestRecords(client, user.id, { keys, now }));

  const profile = records.profile[PROFILE_ID];
  const operation = createOperation(await omitAppliedFields(client, user.id, { body, profile }));
  const changes = calculateOperationChanges(operation, records);
  await saveChanges(client, user.id, changes);

  const nextProfile = assignChanges(records, changes).profile[PROFILE_ID];
  await insertAppliedId(client, user.id, getDietChangeId(body, nextProfile));
}
