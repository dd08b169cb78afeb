import { areTargetsEqual, createTargetsRecord } from '../nutrition/targets.js';
import { applyDietChanges } from '../profile/dietPresets.js';
import { PROFILE_DEFAULTS, PROFILE_ID } from '../profile/profileOptions.js';
import { createDatedProfileSchema, profileSchema } from '../profile/profileSchema.js';
import { createKey, createUpsert } from '../records/records.js';
import { calculateProfileThresholdPace, createRunZonesRecord } from '../running/zones.js';
import { createObjectSchema, dateSchema } from '../validation/fieldSchemas.js';
import { validateInput } from '../validation/validateInput.js';

export const profileChangesSchema = profileSchema.partial();

function listTargetsChanges(previousProfile, profile, date) {
  const targets = createTargetsRecord(profile, date);
  const isUnchanged =
    previousProfile && areTargetsEqual(targets, createTargetsRecord(previousProfile, date));
  return isUnchanged ? [] : [createUpsert('targets', targets)];
}

function listZonesChanges(changes, profile, date) {
  const isEstimated = profile.fiveKSeconds === null;
  const affectsZones = 'fiveKSeconds' in changes || (isEstimated && 'runLevel' in changes);
  if (!affectsZones) return [];

  const runZones = createRunZonesRecord({
    thresholdPaceSecPerKm: calculateProfileThresholdPace(profile),
    source: isEstimated ? 'level' : 'calculator',
    effectiveDate: date,
  });
  return [createUpsert('runZones', runZones)];
}

function listWeighInChanges({ weightKg }, date) {
  return weightKg === undefined ? [] : [createUpsert('weighIn', { id: date, date, weightKg })];
}

/** Creates the profile, or changes some of its fields, with effect from `date`. */
export const updateProfile = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({ date: dateSchema, changes: profileChangesSchema }),
  listRecordKeys: ({ date }) => [
    createKey('profile', PROFILE_ID),
    createKey('targets', date),
    createKey('runZones', date),
    createKey('weighIn', date),
  ],
  calculateChanges({ date, changes }, records) {
    const previousProfile = records.profile[PROFILE_ID];
    const datedSchema = createDatedProfileSchema(date);
    validateInput(previousProfile ? datedSchema.partial() : datedSchema, changes);

    const baseProfile = { id: PROFILE_ID, ...PROFILE_DEFAULTS, ...previousProfile };
    const profile = { ...baseProfile, ...changes, ...applyDietChanges(baseProfile, changes) };
    return [
      createUpsert('profile', profile),
      ...listTargetsChanges(previousProfile, profile, date),
      ...listZonesChanges(changes, profile, date),
      ...listWeighInChanges(changes, date),
    ];
  },
};
