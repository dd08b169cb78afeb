import { applyDietChanges, combineDiets } from '../profile/dietPresets.js';
import { PROFILE_DEFAULTS, PROFILE_ID } from '../profile/profileOptions.js';
import { createDatedProfileSchema, profileSchema } from '../profile/profileSchema.js';
import { createKey, createUpsert } from '../records/records.js';
import { calculateProfileThresholdPace, createRunZonesRecord } from '../running/zones.js';
import { createObjectSchema, dateSchema } from '../validation/fieldSchemas.js';
import { validateInput } from '../validation/validateInput.js';
import {
  LATEST_WEIGH_IN_KEY,
  createWeighInUpsert,
  findCurrentWeightKg,
  listTargetsChanges,
  listTargetsKeys,
  listTrainingKeys,
} from './profileChanges.js';

export const profileChangesSchema = profileSchema.partial();

const shownListsSchema = profileSchema.pick(['ownExclusions', 'injuries']).optional();

/** Adds to each changed list the stored entries that `shownLists` lacks, which another phone added. */
function keepUnseenEntries({ changes, shownLists = {} }, storedProfile) {
  const mergedLists = Object.keys(shownLists)
    .filter((field) => field in changes)
    .map((field) => {
      const unseenEntries = storedProfile[field].filter(
        (entry) => !shownLists[field].includes(entry),
      );
      return [field, [...new Set([...changes[field], ...unseenEntries])]];
    });
  return { ...changes, ...Object.fromEntries(mergedLists) };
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
  return weightKg === undefined ? [] : [createWeighInUpsert(date, weightKg)];
}

function listKeys({ date }) {
  return [
    createKey('profile', PROFILE_ID),
    ...listTargetsKeys(date),
    createKey('runZones', date),
    createKey('weighIn', date),
  ];
}

/**
 * Creates the profile, or changes some of its fields, with effect from `date`. A `weightKg` is that
 * day's weigh-in, and becomes the profile's weight unless there is a later one. With `shownLists`,
 * the lists from before the edit, it removes no allergy or injury that was not on screen.
 */
export const updateProfile = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    date: dateSchema,
    changes: profileChangesSchema,
    shownLists: shownListsSchema,
  }),
  listRecordKeys: listKeys,
  listReadKeys: (payload) => [
    ...listKeys(payload),
    ...listTrainingKeys(payload.date),
    LATEST_WEIGH_IN_KEY,
  ],
  getClockReading: ({ date }) => date,
  calculateChanges(payload, records) {
    const { date } = payload;
    const previousProfile = records.profile[PROFILE_ID];
    const datedSchema = createDatedProfileSchema(date);
    validateInput(previousProfile ? datedSchema.partial() : datedSchema, payload.changes);

    const baseProfile = { id: PROFILE_ID, ...PROFILE_DEFAULTS, ...previousProfile };
    const changes = keepUnseenEntries(payload, baseProfile);
    const weighInChanges = listWeighInChanges(changes, date);
    const profile = {
      ...baseProfile,
      ...changes,
      ...applyDietChanges(baseProfile, changes),
      weightKg: findCurrentWeightKg(records, weighInChanges) ?? baseProfile.weightKg,
    };
    return [
      createUpsert('profile', profile),
      ...listTargetsChanges(records, { previousProfile, profile, date }),
      ...listZonesChanges(changes, profile, date),
      ...weighInChanges,
    ];
  },
};

function combineRestrictions(profile, answers) {
  return {
    ...combineDiets(profile, applyDietChanges(PROFILE_DEFAULTS, answers)),
    injuries: [...new Set([...profile.injuries, ...(answers.injuries ?? [])])],
  };
}

/** Saves the intake's answers. After another phone's intake, it adds only its diet and injuries. */
export const createProfile = {
  ...updateProfile,
  payloadSchema: createObjectSchema({ date: dateSchema, changes: profileSchema }),
  calculateChanges({ date, changes: answers }, records) {
    const profile = records.profile[PROFILE_ID];
    const changes = profile ? combineRestrictions(profile, answers) : answers;
    return updateProfile.calculateChanges({ date, changes }, records);
  },
};
